{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "queues/payments" %}
{% block title %}{{ operation.label if operation else "Payment operation" }}{% endblock %}
{% block back %}{{ ui.back_link("queues/payments", "Failed payments") }}{% endblock %}
{% block subtitle %}
  {% if operation %}{{ ui.badge("failed") }} Waiting {{ operation.task.created_at | age(now) }}{% endif %}
{% endblock %}
{% block content %}
  {% if operation %}
    <div class="columns">
      {% call ui.card("Details") %}
        {{ ui.facts([
          ("Concerns", records.subject_link(operation.subject_type, operation.subject_id)),
          ("Amount", operation.amount and operation.amount | money(operation.currency)),
          ("First attempt", operation.task.created_at | instant),
          ("Failed attempts", operation.task.attempt_count),
          ("Last error", operation.task.last_error),
          ("Next attempt", operation.task.run_at | instant),
          ("Idempotency key", operation.task.id),
        ]) }}
      {% endcall %}
      {% call ui.card("Retry") %}
        {% if completed_action %}{{ ui.notice("The gateway still hasn’t completed it.", "error") }}{% endif %}
        <p class="muted">It is retried automatically. Every attempt has the same idempotency key, so the money moves only once.</p>
        {{ records.own_case_notice() if is_own_case else ui.action_form("payments/" ~ operation.task.id ~ "/retry", "Retry now") }}
      {% endcall %}
    </div>
  {% else %}
    {{ ui.empty_state("done", "Nothing left to retry", "The gateway has answered this operation.") }}
  {% endif %}
{% endblock %}
