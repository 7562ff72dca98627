{# How users, trips and audit entries appear on several pages. Import them `with context`. #}
{% import "parts/ui.html" as ui with context %}

{% macro user_name(user) -%}
  {{ user.full_name or (user.first_name if user.closed_at else "No name yet") }}
{%- endmacro %}

{% macro user_link(user) -%}
  <a href="/admin/users/{{ user.id }}">{{ user_name(user) }}</a>
{%- endmacro %}

{% macro user_badges(user) %}
  {% if user.closed_at %}{{ ui.badge("closed") }}
  {% elif user.suspended_at %}{{ ui.badge("suspended", "error") }}
  {% elif user.deletion_requested_at %}{{ ui.badge("deletion_requested", "waiting") }}
  {% else %}{{ ui.badge("active", "success") }}
  {% endif %}
  {% if user.is_admin %}{{ ui.badge("administrator", "info") }}{% endif %}
  {% if user.super_owner %}{{ ui.badge("super_owner", "waiting") }}{% endif %}
{% endmacro %}

{% macro trip_dates(booking) -%}
  {{ booking.start_date | date }}{{ " – " ~ booking.end_date | date if booking.end_date != booking.start_date else "" }}
{%- endmacro %}

{% macro reputation(rating_sum, rating_count, trip_count) -%}
  {{ trip_count }} {{ "trip" if trip_count == 1 else "trips" }} ·
  {% if rating_count %}
    {{ (rating_sum / rating_count) | round_down(2) }} stars from {{ rating_count }} {{ "review" if rating_count == 1 else "reviews" }}
  {%- else %}
    no reviews
  {%- endif %}
{%- endmacro %}

{% macro listing_state(listing) -%}
  {{ ui.badge("deleted" if listing.deleted_at else listing.state) }}
{%- endmacro %}

{% macro own_case_notice() %}
  {{ ui.notice("This concerns you, so another administrator must decide.") }}
{% endmacro %}

{% macro trip_facts(booking, renter, owner) %}
  {% set listing_link %}<a href="/admin/listings/{{ booking.listing_id }}">{{ booking.listing_title }}</a>{% endset %}
  {{ ui.facts([
    ("Listing", listing_link),
    ("Renter", user_link(renter)),
    ("Owner", user_link(owner)),
    ("Starts", booking.starts_at | instant(booking.time_zone)),
    ("Due back", booking.due_back_at | instant(booking.time_zone)),
    ("Pick-up", booking.address_text),
    ("Rules", booking.rules),
  ]) }}
{% endmacro %}

{% macro subject_link(subject_type, subject_id) -%}
  <a href="/admin/{{ subject_type }}s/{{ subject_id }}">{{ subject_type | label }} {{ subject_id.hex[:8] }}</a>
{%- endmacro %}

{% macro audit_table(audit_rows) %}
  {% call ui.table("Audit entries", ["Action", "Concerns", "Administrator", "When"]) %}
    {% for entry, email in audit_rows %}
      <tr>
        <td><strong>{{ entry.action | label }}</strong><p class="muted">{{ entry.detail }}</p></td>
        <td class="no-wrap">{{ subject_link(entry.subject_type, entry.subject_id) if entry.subject_id else "All owners" }}</td>
        <td>{{ email or "Former member" }}</td>
        <td class="no-wrap muted">{{ entry.created_at | instant }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
{% endmacro %}

{% macro history_card(audit_rows, subject_id) %}
  {% if audit_rows %}
    {% call ui.card("History") %}
      <ul class="rows">
        {% for entry, email in audit_rows %}
          <li>
            <strong>{{ entry.action | label }}</strong>
            <p>{{ entry.detail }}</p>
            <p class="hint">{{ email or "Former member" }} · {{ entry.created_at | instant }}</p>
          </li>
        {% endfor %}
      </ul>
      <a href="/admin/audit-log?subject={{ subject_id }}">Full history</a>
    {% endcall %}
  {% endif %}
{% endmacro %}
