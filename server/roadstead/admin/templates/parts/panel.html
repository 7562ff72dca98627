{# The frame of a page that needs no session: one centred panel. #}
{% extends "parts/document.html" %}
{% import "parts/ui.html" as ui with context %}

{% block body %}
<main class="panel-page">
  {{ ui.brand() }}
  <div class="panel stack">
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
