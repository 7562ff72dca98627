<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Roadstead back office</title>
    <link rel="icon" href="/admin/static/logo.svg">
    <link rel="stylesheet" href="/admin/static/theme.css">
    <link rel="stylesheet" href="/admin/static/layout.css">
    <link rel="stylesheet" href="/admin/static/components.css">
    <link rel="stylesheet" href="/admin/static/forms.css">
    <link rel="stylesheet" href="/admin/static/evidence.css">
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
