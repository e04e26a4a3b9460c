{% extends "layout.html" %}
{% block title %}Test checkout{% endblock %}
{% block style %}
form { display: grid; gap: 8px; max-width: 400px; margin: 24px auto; padding: 24px; border: 1px solid #e2e8f0; border-radius: 20px; background: #fff; }
button, .button { padding: 14px; }
{% endblock %}
{% block content %}
<form method="post">
  <p>Test checkout. No real money moves.</p>
  <h1>{{ charge.amount | naira }}</h1>
  <p>{{ charge.email }}</p>
  {% if is_payable %}
  <button class="primary" name="outcome" value="success">Pay {{ charge.amount | naira }}</button>
  <button name="outcome" value="slow">Pay, and confirm after {{ delay_seconds }} seconds</button>
  <button name="outcome" value="failure">Decline the card</button>
  {% else %}
  <p>This payment’s status is {{ charge.status }}.</p>
  {% endif %}
  <a class="button" href="{{ charge.cancel_url }}">Cancel</a>
</form>
{% endblock %}
