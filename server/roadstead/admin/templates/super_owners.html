{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "super-owners" %}

{% macro criterion_cell(criterion, text) %}
  <td>
    <span class="criterion {{ "met" if criterion.is_met else "not-met" }}">
      {{ ui.icon("check" if criterion.is_met else "cross") }}{{ text }}
      <span class="visually-hidden">{{ "met" if criterion.is_met else "not met" }}</span>
    </span>
  </td>
{% endmacro %}

{% macro percentage(rate) %}{{ "No data" if rate is none else (rate * 100) | round_down(1) ~ "%" }}{% endmacro %}

{% block title %}Super owners{% endblock %}
{% block subtitle %}
  Figures are live. Badges follow them once a day{{ ", last on " ~ last_run_at | instant if last_run_at else "" }}.
{% endblock %}
{% block actions %}{{ ui.action_form("super-owners/recalculate", "Update badges now") }}{% endblock %}
{% block content %}
  {{ ui.search_form("Search owners", "Name, e-mail address or ID", query) }}
  {{ ui.filter_chips("status", "All owners", [("granted", "With the badge")]) }}
  {% if rows %}
    {% set rule = rows[0][1] %}
    <div class="card">
      {% call ui.table("Owners", [
        "Owner",
        "Trips ≥ %g" % rule.trips.threshold,
        "Rating ≥ %g" % rule.rating.threshold,
        "Cancelled < " ~ percentage(rule.cancellation_rate.threshold),
        "Answered ≥ " ~ percentage(rule.answer_rate.threshold),
        "Badge",
      ]) %}
        {% for owner, progress in rows %}
          <tr>
            <td>{{ records.user_link(owner) }}</td>
            {{ criterion_cell(progress.trips, progress.trips.value | int) }}
            {{ criterion_cell(progress.rating, "New" if progress.rating.value is none else progress.rating.value | round_down(2)) }}
            {{ criterion_cell(progress.cancellation_rate, percentage(progress.cancellation_rate.value)) }}
            {{ criterion_cell(progress.answer_rate, percentage(progress.answer_rate.value)) }}
            <td>
              {% if progress.super_owner %}{{ ui.badge("super_owner", "waiting") }}{% else %}<span class="muted">None</span>{% endif %}
              {% if progress.qualifies != progress.super_owner %}
                <p class="hint">{{ "Granted" if progress.qualifies else "Removed" }} at the next run</p>
              {% endif %}
            </td>
          </tr>
        {% endfor %}
      {% endcall %}
    </div>
  {% else %}
    {{ ui.empty_search(query, "owners") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
