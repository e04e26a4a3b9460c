{% extends "layout.html" %}
{% block title %}Paystack{% endblock %}
{% block style %}
body { background: #fff; }
form { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; padding: 6px 0; border-bottom: 1px solid #e2e8f0; }
form > span { flex: 1; }
form > b { min-width: 90px; }
{% endblock %}
{% macro render_payment(payment, subject, statuses) %}
<form method="post" action="{{ base_url }}/control/statuses" title="{{ payment.reference }}">
  <input type="hidden" name="reference" value="{{ payment.reference }}" />
  <b>{{ payment.amount | naira }}</b><span>{{ subject }} · {{ payment.status }}</span>
  {% for status in statuses %}<button name="status" value="{{ status }}" aria-pressed="{{ (status == payment.status) | lower }}">{{ status }}</button>{% endfor %}
  {% if payment.email is defined %}<button formaction="{{ base_url }}/control/refunds" name="amount_kobo" value="{{ payment.amount // 4 }}">refund a quarter</button>{% endif %}
</form>
{% endmacro %}
{% block content %}
<h1>Paystack</h1>
<p>An account number that ends in 999 does not resolve. The payer chooses a charge’s outcome on its checkout page.</p>
<h2>Outcome of the next calls</h2>
{% for operation, choices in outcomes.items() %}
<form method="post" action="{{ base_url }}/control/outcomes">
  <input type="hidden" name="operation" value="{{ operation }}" /><b>{{ operation | capitalize }}</b>
  {% for choice in choices %}<button name="outcome" value="{{ choice }}" aria-pressed="{{ (choice == selected_outcomes[operation]) | lower }}">{{ choice | replace("_", " ") }}</button>{% endfor %}
</form>
{% endfor %}
<h2>Latest payouts</h2>
{% for transfer in transfers %}{{ render_payment(transfer, transfer.account_number, ["success", "failed", "reversed"]) }}{% else %}<p>None yet.</p>{% endfor %}
<h2>Latest charges</h2>
{% for charge in charges %}{{ render_payment(charge, charge.email, ["success", "reversed"]) }}{% else %}<p>None yet.</p>{% endfor %}
{% endblock %}
