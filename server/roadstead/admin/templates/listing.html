{% extends "parts/page.html" %}
{% import "parts/records.html" as records with context %}
{% set is_in_review = listing.state == "pending_review" %}
{% set section = "queues/listings" if is_in_review else "listings" %}
{% block title %}{{ listing.title or "Untitled listing" }}{% endblock %}
{% block back %}{{ ui.back_link(section, "Listing review" if is_in_review else "Listings") }}{% endblock %}
{% block subtitle %}
  {{ records.listing_state(listing) }}
  {{ [listing.kind | label, listing.place_label] | select | join(" · ") }}
  {% if is_in_review %}· waiting {{ listing.submitted_at | age(now) }}{% endif %}
{% endblock %}
{% block actions %}<a class="button" href="/admin/bookings?query={{ listing.id }}">See bookings</a>{% endblock %}
{% block content %}
{% set path = "listings/" ~ listing.id %}
<div class="columns">
  <div class="stack">
    {% call ui.card("Photos (" ~ listing.photo_ids | length ~ ")") %}
      <div class="photo-grid">
        {% for photo_id in listing.photo_ids %}
          {{ ui.photo(photo_id, "Photo " ~ loop.index ~ " of " ~ loop.length) }}
        {% else %}
          <p class="muted">No photos yet.</p>
        {% endfor %}
      </div>
    {% endcall %}
    {% call ui.card("Description and rules") %}
      <p class="prose">{{ listing.description or "No description." }}</p>
      <h3>Rules</h3>
      <p class="prose">{{ listing.rules or "No rules." }}</p>
    {% endcall %}
    {% call ui.card("Details") %}
      {{ ui.facts([
        ("Make and model", [listing.year, listing.make, listing.model] | select | join(" ")),
        ("Seats", listing.seats),
        ("Transmission", listing.transmission and listing.transmission | label),
        ("Length", listing.length_ft and "%g ft" % listing.length_ft),
        ("Skipper", {true: "Included", false: "Not included"}.get(listing.needs_skipper)),
        ("Price per day", listing.daily_price | money(listing.currency)),
        ("Deposit", listing.deposit_amount | money(listing.currency)),
        ("Instant book", "On" if listing.instant_book else "Off"),
        ("Handover", listing.handover_time.strftime("%H:%M") ~ ", " ~ listing.time_zone),
        ("Address", listing.address_text),
        ("Pin", none if listing.lat is none else "%.5f, %.5f" % (listing.lat, listing.lng)),
        ("Record", records.reputation(listing.rating_sum, listing.rating_count, listing.trip_count)),
        ("ID", listing.id),
      ]) }}
    {% endcall %}
  </div>
  <div class="stack">
    {% if listing.state != "draft" and not listing.deleted_at %}
      {% call ui.card("Decision") %}
        {% if listing.rejection_reason %}
          {{ ui.notice(("Rejected earlier: " if is_in_review else "Rejected: ") ~ listing.rejection_reason, "waiting" if is_in_review else "error") }}
        {% endif %}
        {% if listing.state == "rejected" %}
          <p class="muted">It returns to the queue when the owner submits it again.</p>
        {% elif is_own_case %}
          {{ records.own_case_notice() }}
        {% elif is_in_review %}
          {{ ui.action_form(path ~ "/approve", "Approve listing", {"submitted_at": listing.submitted_at.isoformat()}) }}
          <hr>
          {{ ui.reason_form(path ~ "/reject", "Reject listing", "The owner reads it, and can correct the listing and submit it again.", "Reason for rejecting") }}
        {% else %}
          {{ ui.reason_form(path ~ "/unlist", "Unlist", "The listing leaves search, and its requests and trips stay. The owner reads the reason.") }}
        {% endif %}
      {% endcall %}
    {% endif %}
    {% call ui.card("Owner") %}
      {{ ui.facts([
        ("Name", records.user_link(owner)),
        ("Account", records.user_badges(owner)),
        ("Licence", ui.badge(owner.licence_status)),
        ("Record", records.reputation(owner.owner_rating_sum, owner.owner_rating_count, owner.owner_trip_count)),
      ]) }}
    {% endcall %}
    {{ records.history_card(audit_rows, listing.id) }}
  </div>
</div>
{% endblock %}
