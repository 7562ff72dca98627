{# The readings, photo pairs and damage records of `handovers`, for `booking`. #}
{% import "parts/ui.html" as ui with context %}

{% macro reading_row(name, record) %}
  <tr>
    <th scope="row">{{ name }}</th>
    {% if record %}
      <td>{{ record.created_at | instant(booking.time_zone) }}<p class="hint">By the {{ record.author_role }}</p></td>
      <td>{{ "Not given" if record.fuel_percent is none else record.fuel_percent ~ "%" }}</td>
      <td>{{ "Not given" if record.meter_reading is none else "{:,.10g} {}".format(record.meter_reading, record.meter_unit) }}</td>
    {% else %}
      <td colspan="3" class="muted">Not recorded</td>
    {% endif %}
  </tr>
{% endmacro %}

{% macro stage_photos(stage_name, angle, photos) %}
  <div class="stack">
    {% for photo in photos %}
      <figure>
        {{ ui.photo(photo.image_id, angle | label ~ " at " ~ stage_name | lower) }}
        <figcaption class="hint">{{ stage_name }} · {{ photo.author_role }} · {{ photo.taken_at | instant(booking.time_zone) }}</figcaption>
      </figure>
    {% else %}
      <p class="photo missing">No {{ stage_name | lower }} photo</p>
    {% endfor %}
  </div>
{% endmacro %}

{% macro damage_list(title, records, empty_text) %}
  <h3>{{ title }}</h3>
  <ul class="rows">
    {% for record in records %}
      <li class="damage-record">
        {% if record.image_id %}{{ ui.photo(record.image_id, "Damage: " ~ record.note) }}{% endif %}
        <div>
          <strong>{{ record.angle | label }}</strong>
          <p>{{ record.note }}</p>
          <p class="hint">
            {{ record.created_at | instant(booking.time_zone) }}
            {% if record.repaired_at %}· repaired {{ record.repaired_at | instant(booking.time_zone) }}{% endif %}
          </p>
        </div>
      </li>
    {% else %}
      <li class="muted">{{ empty_text }}</li>
    {% endfor %}
  </ul>
{% endmacro %}

{% call ui.card("Readings") %}
  {% call ui.table("Readings", ["Handover", "Time", "Fuel", "Meter"]) %}
    {{ reading_row("Check-in", handovers.check_in) }}
    {{ reading_row("Check-out", handovers.check_out) }}
  {% endcall %}
  {% if handovers.usage %}
    <p>Used on this trip: <strong>{{ "{:,.10g} {}".format(handovers.usage.amount, handovers.usage.unit) }}</strong></p>
  {% endif %}
{% endcall %}

{% call ui.card("Damage records") %}
  {{ damage_list("Before this trip", handovers.damage_records | selectattr("predates_trip"), "No earlier damage is on record.") }}
  {% set trip_records = handovers.damage_records | rejectattr("predates_trip") | list %}
  {{ damage_list("Noted at check-in", trip_records | selectattr("stage", "==", "checkin"), "Nothing was noted.") }}
  {{ damage_list("Noted at check-out", trip_records | selectattr("stage", "==", "checkout"), "Nothing was noted.") }}
{% endcall %}

{% if handovers.pairs %}
  {% call ui.card("Check-in and check-out photos") %}
    {% for pair in handovers.pairs %}
      <h3>{{ pair.angle | label }}</h3>
      <div class="photo-pair">
        {{ stage_photos("Check-in", pair.angle, pair.check_in) }}
        {{ stage_photos("Check-out", pair.angle, pair.check_out) }}
      </div>
    {% endfor %}
  {% endcall %}
{% endif %}
