{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "audit-log" %}
{% block title %}Audit log{% endblock %}
{% block subtitle %}
  {% if subject_id %}
    The entries about one record. <a href="/admin/audit-log">Show all</a>
  {% else %}
    Every decision and licence view, newest first. Entries can’t be changed or removed.
  {% endif %}
{% endblock %}
{% block content %}
  {% if audit_rows %}
    <div class="card">{{ records.audit_table(audit_rows) }}</div>
  {% else %}
    {{ ui.empty_state("history", "No entries yet", "Decisions and licence views appear here.") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
