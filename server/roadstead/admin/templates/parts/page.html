{# The frame of every signed-in page. `section` is the path of the navigation link to highlight. #}
{% extends "parts/document.html" %}
{% import "parts/ui.html" as ui with context %}

{% macro navigation_link(path, icon_name, text) %}
  <li>
    <a href="/admin/{{ path }}" {% if path == section %}aria-current="page"{% endif %}>
      {{ ui.icon(icon_name) }}{{ text }}
    </a>
  </li>
{% endmacro %}

{% block body %}
<a class="skip-link" href="#content">Skip to content</a>
<div class="frame">
  <header class="sidebar">
    {{ ui.brand() }}
    <nav aria-label="Back office">
      <ul>
        {{ navigation_link("", "home", "Home") }}
        {% for queue in queues %}
          {{ navigation_link("queues/" ~ queue.name, queue.icon, queue.title) }}
        {% endfor %}
      </ul>
      <ul>
        {{ navigation_link("users", "users", "Users") }}
        {{ navigation_link("listings", "car", "Listings") }}
        {{ navigation_link("bookings", "calendar", "Bookings") }}
        {{ navigation_link("payouts", "bank", "Payouts") }}
        {{ navigation_link("super-owners", "crown", "Super owners") }}
        {{ navigation_link("audit-log", "history", "Audit log") }}
      </ul>
    </nav>
    <form class="account" method="post" action="/admin/sign-out">
      {{ ui.csrf_field() }}
      <span>{{ admin_email }}</span>
      <button class="text-button">Sign out</button>
    </form>
  </header>
  <main id="content">
    {% if completed_action %}
      <p class="notice success" role="status">{{ ui.icon("check") }}{{ completed_action | label }}.</p>
    {% endif %}
    <div class="page-heading">
      <div>
        {% block back %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        <p class="subtitle">{% block subtitle %}{% endblock %}</p>
      </div>
      {% block actions %}{% endblock %}
    </div>
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
