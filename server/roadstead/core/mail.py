from jinja2 import Environment, PackageLoader, StrictUndefined

from roadstead.core.adapters import Mail

environment = Environment(
    loader=PackageLoader("roadstead.core"), autoescape=True, undefined=StrictUndefined
)


def build_mail(
    recipient: str, title: str, body: str, *, code: str | None = None, url: str | None = None
) -> Mail:
    """Lay out a mail as text and HTML, with a highlighted `code` or a button that opens `url`."""
    text = "\n\n".join(filter(None, [title, code, body, url and f"Open in Roadstead: {url}"]))
    html = environment.get_template("mail.html").render(title=title, body=body, code=code, url=url)
    return Mail(recipient, subject=title, text=text, html=html)
