{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "bookings" %}
{% block title %}Bookings{% endblock %}
{% block subtitle %}Newest first.{% endblock %}
{% block content %}
  {{ ui.search_form("Search bookings", "Renter, owner, listing title or ID", query) }}
  {% if rows %}
    <div class="card">
      {% call ui.table("Bookings", ["Trip", "Renter", "State", "Total"], ["Total"]) %}
        {% for booking, renter in rows %}
          <tr>
            <td>
              <div class="with-thumbnail">
                {{ ui.thumbnail(booking.cover_image_id, "calendar") }}
                <div>
                  <a href="/admin/bookings/{{ booking.id }}">{{ booking.listing_title }}</a>
                  <p class="muted">{{ records.trip_dates(booking) }}</p>
                </div>
              </div>
            </td>
            <td>{{ records.user_link(renter) }}</td>
            <td>{{ ui.badge(booking.state) }}</td>
            <td class="amount">{{ booking.total | money(booking.currency) }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    </div>
  {% else %}
    {{ ui.empty_search(query, "bookings") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
