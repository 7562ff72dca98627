{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "queues/reports" %}
{% block title %}Report: {{ report.reason | label }}{% endblock %}
{% block back %}{{ ui.back_link("queues/reports", "Reports") }}{% endblock %}
{% block subtitle %}{{ ui.badge("closed") if report.resolved_at else ui.badge("open", "waiting") }} Sent {{ report.created_at | instant }}{% endblock %}
{% block content %}
<div class="columns">
  {% call ui.card("What was reported") %}
    {% set listing_link %}{% if listing %}<a href="/admin/listings/{{ listing.id }}">{{ listing.title }}</a> {{ records.listing_state(listing) }}{% endif %}{% endset %}
    {% set user_link %}{{ records.user_link(user) }} {{ records.user_badges(user) }}{% endset %}
    {{ ui.facts([
      ("Listing", listing_link),
      ("Member", user_link),
      ("Reports so far", report_count),
      ("Reported by", records.user_link(reporter)),
      ("Their words", report.details or "None given"),
    ]) }}
  {% endcall %}
  {% if not report.resolved_at %}
    {% call ui.card("Decision") %}
      {% if is_own_case %}
        {{ records.own_case_notice() }}
      {% else %}
        <p>Take any action first, then close the report. The member is never told who reported them.</p>
        {% if listing %}<a class="button" href="/admin/listings/{{ listing.id }}">Review or unlist the listing</a>{% endif %}
        <a class="button" href="/admin/users/{{ user.id }}">Review or suspend the member</a>
        {{ ui.action_form("reports/" ~ report.id ~ "/close", "Close report") }}
      {% endif %}
    {% endcall %}
  {% endif %}
</div>
{% endblock %}
