{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "users" %}
{% block title %}Users{% endblock %}
{% block subtitle %}Newest first.{% endblock %}
{% block content %}
  {{ ui.search_form("Search users", "Name, e-mail address, phone with country code, or ID", query) }}
  {% if users %}
    <div class="card">
      {% call ui.table("Users", ["User", "Account", "Licence", "Joined"]) %}
        {% for user in users %}
          <tr>
            <td>{{ records.user_link(user) }}<p class="muted">{{ user.email or user.sign_in_phone or "" }}</p></td>
            <td>{{ records.user_badges(user) }}</td>
            <td>{{ ui.badge(user.licence_status) }}</td>
            <td class="no-wrap muted">{{ user.created_at | date }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    </div>
  {% else %}
    {{ ui.empty_search(query, "users") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
