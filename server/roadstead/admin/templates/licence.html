{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "queues/licences" %}
{% block title %}{{ licence.kind | label }}{% endblock %}
{% block back %}{{ ui.back_link("queues/licences", "Licence review") }}{% endblock %}
{% block subtitle %}{{ ui.badge(licence.status) }} Submitted {{ licence.submitted_at | instant }}{% endblock %}
{% block content %}
<div class="columns">
  {% call ui.card("Photo") %}
    <img class="document" src="/admin/images/{{ licence.image_id }}" alt="The licence that {{ records.user_name(user) }} submitted">
    <p class="hint">Each view of this photo is recorded in the audit log.</p>
  {% endcall %}
  <div class="stack">
    {% call ui.card("It should show") %}
      {{ ui.facts([
        ("Name", records.user_link(user)),
        ("Born", user.birth_date | date if user.birth_date else "Not entered yet"),
      ]) }}
    {% endcall %}
    {% call ui.card("Decision") %}
      {% if licence.status != "pending" %}
        {{ ui.facts([("Result", licence.status | label), ("Reason", licence.rejection_reason)]) }}
      {% elif is_own_case %}
        {{ records.own_case_notice() }}
      {% else %}
        {{ ui.action_form("licences/" ~ licence.id ~ "/approve", "Approve licence") }}
        <hr>
        {{ ui.reason_form("licences/" ~ licence.id ~ "/reject", "Reject licence", "The member reads it, and needs a new photo before booking with this licence.", "Reason for rejecting") }}
      {% endif %}
    {% endcall %}
  </div>
</div>
{% endblock %}
