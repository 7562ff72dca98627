{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "" %}
{% block title %}Home{% endblock %}
{% block subtitle %}What is waiting, and for how long.{% endblock %}
{% block content %}
  <ul class="queue-cards">
    {% for summary in summaries %}
      <li class="card queue-card">
        <a href="/admin/queues/{{ summary.queue.name }}">
          <span class="icon-disc">{{ ui.icon(summary.queue.icon) }}</span>
          <h2>{{ summary.queue.title }}</h2>
          <span class="figure">{{ summary.count_text }}</span>
        </a>
        {% if summary.oldest_item %}
          <div>
            <p class="hint">Oldest · waiting {{ summary.oldest_item.waiting_since | age(now) }}</p>
            <a href="{{ summary.oldest_item.path }}">{{ summary.oldest_item.title }}</a>
          </div>
        {% else %}
          <div><p class="hint">All clear</p><p class="muted">{{ summary.queue.empty_text }}</p></div>
        {% endif %}
      </li>
    {% endfor %}
  </ul>
  {% call ui.card("Search") %}
    <form class="search" role="search" action="/admin/users">
      {{ ui.search_input("Search", "Name, e-mail address, title or ID") }}
      <button class="button">Users</button>
      <button class="button" formaction="/admin/listings">Listings</button>
      <button class="button" formaction="/admin/bookings">Bookings</button>
    </form>
  {% endcall %}
  {% if audit_rows %}
    {% call ui.card("Latest activity") %}{{ records.audit_table(audit_rows) }}{% endcall %}
  {% endif %}
{% endblock %}
