{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set section = "listings" %}
{% block title %}Listings{% endblock %}
{% block subtitle %}Newest first.{% endblock %}
{% block content %}
  {{ ui.search_form("Search listings", "Title, owner or ID", query) }}
  {% if rows %}
    <div class="card">
      {% call ui.table("Listings", ["Listing", "Owner", "State", "Per day"], ["Per day"]) %}
        {% for listing, owner in rows %}
          <tr>
            <td>
              <div class="with-thumbnail">
                {{ ui.thumbnail(listing.photo_ids[0] if listing.photo_ids else none, "car") }}
                <div>
                  <a href="/admin/listings/{{ listing.id }}">{{ listing.title or "Untitled listing" }}</a>
                  <p class="muted">{{ listing.place_label }}</p>
                </div>
              </div>
            </td>
            <td>{{ records.user_link(owner) }}</td>
            <td>{{ records.listing_state(listing) }}</td>
            <td class="amount">{{ listing.daily_price | money(listing.currency) if listing.daily_price else "Not set" }}</td>
          </tr>
        {% endfor %}
      {% endcall %}
    </div>
  {% else %}
    {{ ui.empty_search(query, "listings") }}
  {% endif %}
  {{ ui.pager(next_cursor) }}
{% endblock %}
