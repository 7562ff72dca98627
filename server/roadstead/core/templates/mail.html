<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f4f5f7; font-family: Montserrat, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px">
      <tr>
        <td style="padding: 24px 28px; background: #0e2538; border-radius: 16px 16px 0 0">
          <div style="color: #ffffff; font-size: 24px; font-weight: 700">Roadstead</div>
          <div style="color: #d4af37; font-size: 14px">Cars and boats, from people nearby</div>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; background: #ffffff; border-radius: 0 0 16px 16px; color: #1a2b4c">
          <h1 style="margin: 0 0 16px; font-size: 20px">{{ title }}</h1>
          {% if code %}
          <p style="margin: 0 0 16px; padding: 16px; background: #faf4df; border-radius: 12px; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
          {% endif %}
          <p style="margin: 0; font-size: 16px; line-height: 24px; white-space: pre-line">{{ body }}</p>
          {% if url %}
          <p style="margin: 24px 0 0">
            <a href="{{ url }}" style="display: inline-block; padding: 14px 24px; background: #d4af37; border-radius: 12px; color: #0e2538; font-weight: 700; text-decoration: none">Open in Roadstead</a>
          </p>
          {% endif %}
        </td>
      </tr>
      {% if url %}
      <tr>
        <td style="padding: 16px 28px; color: #666e76; font-size: 12px; text-align: center">
          Choose which e-mails you get in the app, under Profile › Notification settings.
        </td>
      </tr>
      {% endif %}
    </table>
  </body>
</html>
