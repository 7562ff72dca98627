{# Parts that know nothing of rentals. Import them `with context`. #}
{% import "parts/icons.html" as icons %}
{% set icon = icons.icon %}

{% macro brand() %}
  <a class="brand" href="/admin/">
    <img src="/admin/static/logo.svg" alt="" width="40" height="40">
    <span>Roadstead <small>Back office</small></span>
  </a>
{% endmacro %}

{% macro back_link(path, text) %}
  <a class="back-link" href="/admin/{{ path }}">{{ icon("back") }}{{ text }}</a>
{% endmacro %}

{% macro badge(value, tone=none) -%}
  <span class="badge {{ tone or value | tone }}">{{ value | label }}</span>
{%- endmacro %}

{% macro notice(text, tone="waiting") %}
  <p class="notice {{ tone }}">{{ icon("alert") }}{{ text }}</p>
{% endmacro %}

{% macro card(title) %}
  <section class="card stack">
    <h2>{{ title }}</h2>
    {{ caller() }}
  </section>
{% endmacro %}

{# `pairs` is a list of (name, value). A pair whose value is none or empty is left out. #}
{% macro facts(pairs, variant="") %}
  <dl class="facts {{ variant }}">
    {% for name, value in pairs if value is not none and value != "" %}
      <div><dt>{{ name }}</dt><dd>{{ value }}</dd></div>
    {% endfor %}
  </dl>
{% endmacro %}

{% macro table(label, headings, amount_headings=()) %}
  <div class="table" role="group" aria-label="{{ label }}" tabindex="0">
    <table>
      <thead>
        <tr>
          {% for heading in headings %}
            <th scope="col" {% if heading in amount_headings %}class="amount"{% endif %}>{{ heading }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{% endmacro %}

{% macro empty_state(icon_name, title, text) %}
  <div class="card empty-state">
    <span class="icon-disc">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p class="muted">{{ text }}</p>
  </div>
{% endmacro %}

{% macro empty_search(query, plural_noun) %}
  {% if query %}
    {{ empty_state("search", "No " ~ plural_noun ~ " match", "Check the spelling, or search for fewer words.") }}
  {% else %}
    {{ empty_state("search", "No " ~ plural_noun ~ " yet", "They appear here, newest first.") }}
  {% endif %}
{% endmacro %}

{% macro link_to_first_page(url) -%}
  {{ url.path }}?{{ url.remove_query_params(["cursor", "done"]).query }}
{%- endmacro %}

{% macro pager(next_cursor) %}
  {% if next_cursor or "cursor" in request.query_params %}
    <nav class="pager" aria-label="Pages">
      {% if "cursor" in request.query_params %}
        <a class="button" href="{{ link_to_first_page(request.url) }}">First page</a>
      {% endif %}
      {% if next_cursor %}
        <a class="button" href="{{ link_to_first_page(request.url) }}&amp;cursor={{ next_cursor | urlencode }}">Next page</a>
      {% endif %}
    </nav>
  {% endif %}
{% endmacro %}

{# Links that set the query parameter `name`. `options` is a list of (value, text). #}
{% macro filter_chips(name, all_text, options) %}
  {% set selected = request.query_params.get(name) %}
  {% set base = link_to_first_page(request.url.remove_query_params(name)) %}
  <nav class="chips" aria-label="Filter">
    <a href="{{ base }}" {% if not selected %}aria-current="true"{% endif %}>{{ all_text }}</a>
    {% for value, text in options %}
      <a href="{{ base }}&amp;{{ name }}={{ value }}" {% if selected == value %}aria-current="true"{% endif %}>{{ text }}</a>
    {% endfor %}
  </nav>
{% endmacro %}

{% macro search_input(label, hint, query="") %}
  <label class="search-input">
    {{ icon("search") }}
    <input type="search" name="query" value="{{ query }}" maxlength="254" aria-label="{{ label }}" placeholder="{{ hint }}">
  </label>
{% endmacro %}

{% macro search_form(label, hint, query) %}
  <form class="search" role="search">
    {{ search_input(label, hint, query) }}
    <button class="button">Search</button>
  </form>
{% endmacro %}

{% macro csrf_field() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{# Other keyword arguments become attributes of the control. #}
{% macro field(name, label, value="", hint=none, error=none, is_multiline=false) %}
  {% set attributes = dict(
    kwargs,
    id=name,
    name=name,
    **{"aria-invalid": "true" if error else none, "aria-describedby": name ~ "-help" if error or hint else none}
  ) %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    {% if is_multiline %}
      <textarea rows="3"{{ attributes | xmlattr }}>{{ value }}</textarea>
    {% else %}
      <input value="{{ value }}"{{ attributes | xmlattr }}>
    {% endif %}
    {% if error %}
      <p id="{{ name }}-help" class="field-error" role="alert">{{ icon("alert") }}{{ error }}</p>
    {% elif hint %}
      <p id="{{ name }}-help" class="hint">{{ hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro action_form(path, button_text, hidden_fields={}) %}
  <form method="post" action="/admin/{{ path }}" class="stack">
    {{ csrf_field() }}
    {% for name, value in hidden_fields.items() %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <button class="button primary">{{ button_text }}</button>
  </form>
{% endmacro %}

{# A destructive action. `consequence` says what it does, and the reason goes to the audit log. #}
{% macro reason_form(path, button_text, consequence, label="Reason") %}
  <form method="post" action="/admin/{{ path }}" class="stack">
    {{ csrf_field() }}
    {{ field("reason", label, hint=consequence, is_multiline=true, required="", maxlength=max_reason_length) }}
    <button class="button danger">{{ button_text }}</button>
  </form>
{% endmacro %}

{% macro thumbnail(image_id, fallback_icon) %}
  {% if image_id %}
    <img class="thumbnail" src="/admin/images/{{ image_id }}?size=card" alt="" loading="lazy">
  {% else %}
    <span class="thumbnail">{{ icon(fallback_icon) }}</span>
  {% endif %}
{% endmacro %}

{% macro photo(image_id, description) %}
  <a class="photo" href="/admin/images/{{ image_id }}" target="_blank">
    <img src="/admin/images/{{ image_id }}?size=card" alt="{{ description }}">
  </a>
{% endmacro %}
