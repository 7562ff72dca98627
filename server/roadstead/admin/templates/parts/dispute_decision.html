{# The decision on `case`: its result, the preview to confirm, or the form. #}
{% import "parts/ui.html" as ui with context %}
{% import "parts/records.html" as records with context %}
{% set currency = booking.currency %}
{% set case_path = "/admin/disputes/" ~ booking.id %}

{% macro amount_row(name, amount, change=0) %}
  <div>
    <dt>{{ name }}</dt>
    <dd>
      <strong>{{ amount | money(currency) }}</strong>
      {% if change %}<p class="hint">{{ change | abs | money(currency) }} less</p>{% endif %}
    </dd>
  </div>
{% endmacro %}

{% macro party_amounts(refund, owner_share, deposit_award, owner_change=0) %}
  <h3>{{ renter.first_name }}, the renter</h3>
  <dl class="facts amounts">
    {{ amount_row("Refund", refund) }}
    {{ amount_row("Charged from the deposit", deposit_award) }}
  </dl>
  <h3>{{ owner.first_name }}, the owner</h3>
  <dl class="facts amounts">
    {{ amount_row("Earning", owner_share, owner_change) }}
    {{ amount_row("Awarded from the deposit", deposit_award) }}
  </dl>
{% endmacro %}

{% if case.decision %}
  {{ party_amounts(case.decision.renter_refund, case.decision.owner_share, case.decision.deposit_award) }}
  <blockquote class="prose">{{ case.decision.note }}</blockquote>
  <p class="hint">Decided {{ case.decision.decided_at | instant(booking.time_zone) }}</p>
{% elif is_own_case %}
  {{ records.own_case_notice() }}
{% elif not case.is_decidable %}
  {{ ui.notice("An answer can still come until " ~ case.answer_deadline | instant(booking.time_zone) ~ ". You can decide once it is in, or after that time.") }}
{% elif preview %}
  {{ party_amounts(preview.decided.refund, preview.decided.owner_share, preview.decision.deposit_award, preview.undisputed.owner_share - preview.decided.owner_share) }}
  <h3>Roadstead</h3>
  <dl class="facts amounts">
    {{ amount_row("Fees", preview.decided.platform_share, preview.undisputed.platform_share - preview.decided.platform_share) }}
  </dl>
  <blockquote class="prose">{{ form.note }}</blockquote>
  <form method="post" action="{{ case_path }}/decide" class="stack">
    {{ ui.csrf_field() }}
    {% for name, value in form %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <p class="hint">The money moves at once, and the decision can’t be changed.</p>
    <button class="button primary">Confirm decision</button>
    <button class="button" formaction="{{ case_path }}#decision">Change</button>
  </form>
{% else %}
  <form method="post" action="{{ case_path }}?preview=true#decision" class="stack">
    {{ ui.csrf_field() }}
    {{ ui.field("refund_subtotal", "Refund of the subtotal (" ~ currency ~ ")", form.refund_subtotal,
      hint="Up to " ~ booking.subtotal | money(currency) ~ ". Both fees are recalculated on the rest.",
      error=errors.get("refundSubtotal"), inputmode="decimal", placeholder="0", autocomplete="off", maxlength=20) }}
    {{ ui.field("deposit_award", "Deposit awarded to the owner (" ~ currency ~ ")", form.deposit_award,
      hint="Up to " ~ booking.deposit_amount | money(currency) ~ ", without a fee.",
      error=errors.get("depositAward"), inputmode="decimal", placeholder="0", autocomplete="off", maxlength=20) }}
    {{ ui.field("note", "Explanation", form.note, hint="Both parties read it.",
      error=errors.get("note"), is_multiline=true, required="", maxlength=max_text_length) }}
    <button class="button primary">Preview amounts</button>
  </form>
{% endif %}
