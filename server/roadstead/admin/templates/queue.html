{% extends "parts/page.html" %}
{% set section = "queues/" ~ queue.name %}
{% block title %}{{ queue.title }}{% endblock %}
{% block subtitle %}Oldest first.{% endblock %}
{% block content %}
  {% if items %}
    <ul class="card rows">
      {% for item in items %}
        <li>
          <a class="queue-item" href="{{ item.path }}">
            {{ ui.thumbnail(item.image_id, queue.icon) }}
            <div><strong>{{ item.title }}</strong><p class="muted">{{ item.detail }}</p></div>
            <span class="badge waiting">Waiting {{ item.waiting_since | age(now) }}</span>
            {{ ui.icon("next") }}
          </a>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("done", "All clear", queue.empty_text) }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
