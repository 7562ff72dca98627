{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "payouts" %}
{% block title %}Payouts{% endblock %}
{% block subtitle %}
  {% if owner_id %}
    The payouts of one owner. <a href="/admin/payouts">Show all</a>
  {% else %}
    Newest first. A failed payout is back in the owner’s balance.
  {% endif %}
{% endblock %}
{% block content %}
  {{ ui.filter_chips("state", "All", [("pending", "Pending"), ("paid", "Paid"), ("failed", "Failed")]) }}
  {% if rows %}
    <div class="card">
      {% call ui.table("Payouts", ["Owner", "Requested", "State", "Amount"], ["Amount"]) %}
        {% for payout, owner in rows %}
          <tr>
            <td>
              {{ records.user_link(owner) }}
              {% if payout.account_last_digits %}<p class="muted">Account ending {{ payout.account_last_digits }}</p>{% endif %}
            </td>
            <td>
              {{ payout.created_at | instant }}
              <p class="hint">{{ payout.provider_ref or "Not accepted by the gateway" }}</p>
            </td>
            <td>{{ ui.badge(payout.state) }}</td>
            <td class="amount">{{ payout.amount | money(payout.currency) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    </div>
  {% else %}
    {{ ui.empty_state("bank", "No payouts", "Owners’ withdrawals appear here.") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
