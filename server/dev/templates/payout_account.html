<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Payout account · Roadstead</title>
    <link rel="icon" href="data:," />
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; background: #f4f5f7; color: #1a2b4c; font: 16px/1.45 system-ui, sans-serif; }
      header { padding: 32px 20px 72px; background: #0e2538; color: #fff; text-align: center; }
      header strong { display: block; font-size: 24px; }
      header span { color: #d4af37; font-size: 14px; }
      main { width: min(420px, 100% - 40px); margin: -44px auto 32px; padding: 24px; border-radius: 16px; background: #fff; box-shadow: 0 2px 12px #0e253814; }
      h1 { margin: 0 0 8px; font-size: 20px; }
      p { margin: 0 0 16px; color: #666e76; }
      label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 600; }
      input, button { width: 100%; height: 52px; padding: 0 14px; font: inherit; color: inherit; }
      input { border: 1px solid #818d9a; border-radius: 8px; }
      button { margin-top: 16px; border: 0; border-radius: 12px; background: linear-gradient(90deg, #e6c757, #c9a227); font-weight: 700; cursor: pointer; }
      .error { margin: 8px 0 0; color: #d5133a; font-size: 14px; }
      .note { margin: 20px 0 0; padding: 12px; border-radius: 8px; background: #faf4df; color: #7a5d10; font-size: 14px; }
    </style>
  </head>
  <body>
    <header><strong>Roadstead</strong><span>Payouts</span></header>
    <main>
      {% if is_unknown %}
      <h1>This link has expired</h1>
      <p>Open Earnings in the app to get a new one.</p>
      {% elif last_digits %}
      <h1>Account linked</h1>
      <p>Your payouts go to the account ending {{ last_digits }}. You can return to the app.</p>
      {% else %}
      <h1>Where should we send your earnings?</h1>
      <p>A payout arrives about a day after you withdraw it.</p>
      <form method="post">
        <label for="account-number">Account number</label>
        <input id="account-number" name="account_number" autocomplete="off" maxlength="50" required autofocus />
        {% if is_invalid %}<p class="error" role="alert">Enter an account number or IBAN with at least 4 digits.</p>{% endif %}
        <button>Link account</button>
      </form>
      {% endif %}
      <p class="note">This is the development stand-in, and no money moves. Payouts to an account ending 0002 fail.</p>
    </main>
  </body>
</html>
