{% extends "parts/panel.html" %}
{% block title %}Enter your code{% endblock %}
{% block content %}
  <p class="muted">We sent it to <strong>{{ email }}</strong>. It works for 10 minutes.</p>
  <form method="post" action="/admin/sessions" class="stack">
    {{ ui.csrf_field() }}
    <input type="hidden" name="email" value="{{ email }}">
    {{ ui.field("code", "Six-digit code", error=error, inputmode="numeric", autocomplete="one-time-code", required="", autofocus="") }}
    <button class="button primary">Sign in</button>
    <button class="text-button" formaction="/admin/sign-in" formnovalidate>Send a new code</button>
  </form>
{% endblock %}
