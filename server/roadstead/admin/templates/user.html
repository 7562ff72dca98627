{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "users" %}
{% block title %}{{ records.user_name(user) }}{% endblock %}
{% block back %}{{ ui.back_link("users", "Users") }}{% endblock %}
{% block subtitle %}{{ records.user_badges(user) }} Joined {{ user.created_at | date }}{% endblock %}
{% block actions %}
  <div class="button-row">
    <a class="button" href="/admin/listings?query={{ user.id }}">Their listings</a>
    <a class="button" href="/admin/bookings?query={{ user.id }}">Their bookings</a>
    <a class="button" href="/admin/payouts?owner={{ user.id }}">Their payouts</a>
  </div>
{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    {% call ui.card("Profile") %}
      {{ ui.facts([
        ("Signs in with", user.email or user.sign_in_phone),
        ("Phone", user.phone),
        ("Date of birth", user.birth_date and user.birth_date | date),
        ("As a renter", records.reputation(user.renter_rating_sum, user.renter_rating_count, user.renter_trip_count)),
        ("As an owner", records.reputation(user.owner_rating_sum, user.owner_rating_count, user.owner_trip_count)),
        ("Payout account", "Ending " ~ user.payout_account_last_digits if user.payout_account_last_digits else "Not linked"),
        ("Deletion requested", user.deletion_requested_at and user.deletion_requested_at | instant),
        ("Closed", user.closed_at and user.closed_at | instant),
        ("ID", user.id),
      ]) }}
    {% endcall %}
    {% call ui.card("Licences") %}
      <ul class="rows">
        {% for licence in licences %}
          <li class="spread"><a href="/admin/licences/{{ licence.id }}">{{ licence.kind | label }}</a>{{ ui.badge(licence.status) }}</li>
        {% else %}
          <li class="muted">No licence is on file.</li>
        {% endfor %}
      </ul>
    {% endcall %}
    {% if balances %}
      {% call ui.card("Balances") %}
        {% set amount_headings = ["Available", "Pending", "In dispute"] %}
        {% call ui.table("Balances", ["Currency"] + amount_headings, amount_headings) %}
          {% for balance in balances %}
            <tr>
              <th scope="row">{{ balance.currency }}</th>
              {% for amount in (balance.available, balance.pending, balance.disputed) %}
                <td class="amount">{{ amount | money(balance.currency) }}</td>
              {% endfor %}
            </tr>
          {% endfor %}
        {% endcall %}
      {% endcall %}
    {% endif %}
  </div>
  <div class="stack">
    {% if not user.closed_at %}
      {% call ui.card("Suspension") %}
        {% if is_own_case %}
          {{ records.own_case_notice() }}
        {% elif user.suspended_at %}
          <p>Suspended since {{ user.suspended_at | instant }}.</p>
          {{ ui.action_form("users/" ~ user.id ~ "/reinstate", "Lift suspension") }}
        {% else %}
          {{ ui.reason_form("users/" ~ user.id ~ "/suspend", "Suspend account", "They keep only their open trips, earnings and data requests. They don’t see the reason.") }}
        {% endif %}
      {% endcall %}
    {% endif %}
    {{ records.history_card(audit_rows, user.id) }}
  </div>
</div>
{% endblock %}
