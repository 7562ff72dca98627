<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Roadstead receipt {{ receipt.number }}</title>
    <style>
      body { max-width: 560px; margin: 0 auto; padding: 32px 20px; color: #1a2b4c; font: 16px/1.5 system-ui, sans-serif; }
      header { padding-bottom: 16px; border-bottom: 3px solid #d4af37; }
      h1 { margin: 0; font-size: 24px; }
      h2 { margin: 24px 0 0; font-size: 20px; overflow-wrap: anywhere; }
      p { margin: 0; color: #666e76; }
      table { width: 100%; margin-top: 24px; border-collapse: collapse; }
      th, td { padding: 8px 0; border-bottom: 1px solid #e9ecef; }
      th { font-weight: 400; text-align: left; }
      td { text-align: right; }
      .total > * { font-weight: 700; }
    </style>
  </head>
  <body>
    <header>
      <h1>Roadstead</h1>
      <p>Receipt {{ receipt.number }}</p>
    </header>
    <h2>{{ receipt.listing.title }}</h2>
    <p>{{ dates }} · {{ receipt.listing.place_label }}</p>
    <table>
      <tr><th>Rented by</th><td>{{ receipt.renter_name }}</td></tr>
      <tr><th>Owner</th><td>{{ receipt.owner_name }}</td></tr>
      <tr><th>Paid on</th><td>{{ format_date(receipt.charged_at) }}</td></tr>
      {% if receipt.card_last_digits %}
      <tr><th>Card</th><td>Ending {{ receipt.card_last_digits }}</td></tr>
      {% endif %}
    </table>
    <table>
      <tr>
        <th>{{ format_amount(receipt.daily_price) }} × {{ receipt.days }} {{ "day" if receipt.days == 1 else "days" }}</th>
        <td>{{ format_amount(receipt.subtotal) }}</td>
      </tr>
      <tr><th>Service fee</th><td>{{ format_amount(receipt.service_fee) }}</td></tr>
      {% if receipt.refunded_amount %}
      <tr><th>Refund on {{ format_date(receipt.refunded_at) }}</th><td>−{{ format_amount(receipt.refunded_amount) }}</td></tr>
      {% endif %}
      {% if receipt.deposit_charge %}
      <tr><th>Taken from the deposit</th><td>{{ format_amount(receipt.deposit_charge) }}</td></tr>
      {% endif %}
      <tr class="total"><th>Total paid ({{ receipt.currency }})</th><td>{{ format_amount(receipt.net_amount) }}</td></tr>
    </table>
  </body>
</html>
