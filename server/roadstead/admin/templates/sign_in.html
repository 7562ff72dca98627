{% extends "parts/panel.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <p class="muted">We’ll send a six-digit code to your e-mail address.</p>
  <form method="post" action="/admin/sign-in" class="stack">
    {{ ui.csrf_field() }}
    {{ ui.field("email", "E-mail address", email, error=error, type="email", autocomplete="email", required="", autofocus="") }}
    <button class="button primary">Send code</button>
  </form>
{% endblock %}
