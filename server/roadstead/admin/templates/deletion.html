{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "queues/deletions" %}
{% block title %}Deletion: {{ records.user_name(user) }}{% endblock %}
{% block back %}{{ ui.back_link("queues/deletions", "Deletion requests") }}{% endblock %}
{% block subtitle %}{{ records.user_badges(user) }} Sent {{ deletion.requested_at | instant }}{% endblock %}
{% block content %}
<div class="columns">
  {% call ui.card("What holds it up") %}
    {% for blocker in deletion.blockers %}
      {{ ui.notice(blocker | label) }}
    {% else %}
      <p>Nothing. {{ "All personal data is erased." if user.erased_at else "The account closes by itself." }}</p>
    {% endfor %}
    <ul class="rows">
      {% for trip in deletion.remaining_trips %}
        <li>
          <a href="/admin/bookings/{{ trip.booking_id }}">{{ trip.title }}</a>
          <p class="hint">As {{ trip.role }} · until {{ trip.end_date | date }}</p>
        </li>
      {% endfor %}
      {% for owed in deletion.owed_amounts %}
        <li><strong>{{ owed.amount | money(owed.currency) }}</strong><p class="hint">Owed, and not paid out yet</p></li>
      {% endfor %}
    </ul>
  {% endcall %}
  {% call ui.card("Dates") %}
    {{ ui.facts([
      ("Member", records.user_link(user)),
      ("Closes from", none if user.closed_at else deletion.earliest_closure_at | instant),
      ("Deadline", deletion.deadline | instant),
      ("Closed", user.closed_at | instant if user.closed_at else none),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
