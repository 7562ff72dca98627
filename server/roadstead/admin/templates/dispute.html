{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "queues/disputes" %}
{% block title %}{{ case.reason | label }}: {{ booking.listing_title }}{% endblock %}
{% block back %}{{ ui.back_link("queues/disputes", "Disputes") }}{% endblock %}
{% block subtitle %}
  {% if case.decision %}{{ ui.badge("decided", "success") }}
  {% elif case.is_decidable %}{{ ui.badge("ready_to_decide", "info") }}
  {% else %}{{ ui.badge("waiting_for_an_answer", "waiting") }}
  {% endif %}
  {{ "Reported by the " ~ case.reporter_role if case.reporter_role else "Opened automatically" }},
  {{ case.created_at | instant(booking.time_zone) }}
{% endblock %}
{% block actions %}<a class="button" href="/admin/bookings/{{ booking.id }}">Open the booking</a>{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    {% call ui.card("Statements") %}
      {% if case.claimed_amount %}
        <p>The {{ case.reporter_role }} asks for <strong>{{ case.claimed_amount | money(booking.currency) }}</strong>.</p>
      {% endif %}
      <ul class="rows">
        {% for statement in case.statements %}
          <li class="stack">
            <div>
              <h3>{{ statement.author_name }}, the {{ statement.author_role }}</h3>
              <p class="hint">{{ statement.created_at | instant(booking.time_zone) }}</p>
            </div>
            <blockquote class="prose">{{ statement.text }}</blockquote>
            {% if statement.photos %}
              <div class="photo-grid">
                {% for photo in statement.photos %}
                  {{ ui.photo(photo.image_id, "Photo " ~ loop.index ~ " from " ~ statement.author_name) }}
                {% endfor %}
              </div>
            {% endif %}
          </li>
        {% else %}
          <li class="muted">Neither party has given a statement.</li>
        {% endfor %}
      </ul>
    {% endcall %}
    {% include "parts/handovers.html" %}
    <section id="chat" class="card stack">
      <h2>Chat</h2>
      {% if messages and messages[0].sequence > 1 %}
        <a href="/admin/disputes/{{ booking.id }}?before={{ messages[0].sequence }}#chat">Earlier messages</a>
      {% endif %}
      <ul class="chat">
        {% for message in messages %}
          {% set sender = owner if message.sender_id == owner.id else renter %}
          <li class="message {{ booking.get_role(sender.id) }}">
            <p class="hint">{{ sender.first_name }} · {{ message.sent_at | instant(booking.time_zone) }}</p>
            {% if message.image_id %}{{ ui.photo(message.image_id, "Photo from " ~ sender.first_name) }}{% endif %}
            <p class="prose">{{ message.body or ("" if message.image_id else "This message was erased.") }}</p>
          </li>
        {% else %}
          <li class="muted">They haven’t written to each other.</li>
        {% endfor %}
      </ul>
      {% if "before" in request.query_params %}
        <a href="/admin/disputes/{{ booking.id }}#chat">Latest messages</a>
      {% endif %}
    </section>
  </div>
  <div class="stack">
    <section id="decision" class="card stack">
      <h2>{{ "Check the amounts" if preview and not case.decision else "Decision" }}</h2>
      {% include "parts/dispute_decision.html" %}
    </section>
    {% call ui.card("Trip") %}
      {{ records.trip_facts(booking, renter, owner) }}
      {{ ui.facts([
        ("Total paid", booking.total | money(booking.currency)),
        ("Deposit", booking.deposit_amount | money(booking.currency) ~ " · " ~ booking.deposit_state | label | lower),
      ]) }}
    {% endcall %}
  </div>
</div>
{% endblock %}
