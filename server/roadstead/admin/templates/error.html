{% extends "parts/panel.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  <p role="alert">{{ message }}</p>
  <a class="button primary" href="{{ return_path }}">{{ "Go to the home page" if return_path == "/admin/" else "Go back" }}</a>
{% endblock %}
