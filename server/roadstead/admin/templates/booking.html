{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "bookings" %}
{% block title %}{{ booking.listing_title }}{% endblock %}
{% block back %}{{ ui.back_link("bookings", "Bookings") }}{% endblock %}
{% block subtitle %}
  {{ ui.badge(booking.state) }} {{ records.trip_dates(booking) }} · Booking {{ booking.id.hex[:8] }}
{% endblock %}
{% block actions %}
  {% if booking.disputed_at %}<a class="button primary" href="/admin/disputes/{{ booking.id }}">Open the dispute</a>{% endif %}
{% endblock %}
{% block content %}
{% set currency = booking.currency %}
<div class="columns">
  <div class="stack">
    {% call ui.card("Trip") %}{{ records.trip_facts(booking, renter, owner) }}{% endcall %}
    {% call ui.card("Timeline") %}
      <dl class="facts">
        {% for name, instant in [
          ("Requested", booking.requested_at),
          ("Card authorised", booking.paid_at),
          ("Confirmed", booking.confirmed_at),
          ("Checked in", booking.checked_in_at),
          ("Completed", booking.completed_at),
          ("Disputed", booking.disputed_at),
          ("Ended: " ~ (booking.end_reason or "") | label | lower, booking.ended_at),
        ] if instant %}
          <div><dt>{{ name }}</dt><dd>{{ instant | instant(booking.time_zone) }}</dd></div>
        {% endfor %}
      </dl>
    {% endcall %}
    {% if handovers.check_in %}{% include "parts/handovers.html" %}{% endif %}
  </div>
  <div class="stack">
    {% call ui.card("Price") %}
      {{ ui.facts([
        (booking.daily_price | money(currency) ~ " × " ~ booking.days ~ (" day" if booking.days == 1 else " days"), booking.subtotal | money(currency)),
        ("Service fee", booking.service_fee | money(currency)),
        ("Total", booking.total | money(currency)),
        ("Owner fee", booking.owner_fee | money(currency)),
        ("Deposit", booking.deposit_amount | money(currency)),
      ], "amounts") }}
    {% endcall %}
    {% call ui.card("Money") %}
      {{ ui.facts([
        ("Card", booking.card_last_digits and "Ending " ~ booking.card_last_digits),
        ("Captured", booking.captured_amount | money(currency)),
        ("Refunded", booking.refunded_amount | money(currency)),
        ("Owner’s share", booking.ended_at and booking.owner_share | money(currency)),
        ("Roadstead’s share", booking.ended_at and booking.platform_share | money(currency)),
        ("Deposit hold", booking.deposit_state | label),
        ("Deposit awarded", booking.deposit_award | money(currency) if booking.deposit_award else none),
      ], "amounts") }}
    {% endcall %}
    {{ records.history_card(audit_rows, booking.id) }}
  </div>
</div>
{% endblock %}
