{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}

{% macro field(label, name, attributes) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" required {{ attributes | xmlattr }} {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
{% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}

{% block content %}
{% if step == "deleted" %}
<h1>Your account is deleted</h1>
<p>We have erased your profile, listings and files. We also emailed you how to claim any money left in your wallet.</p>
{% elif step == "code" %}
<h1>Enter your code</h1>
<p class="muted">If {{ email }} has an Ojaiki account, we sent it a 6-digit code. Deleting can’t be undone.</p>
<form method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}" />
  {{ field("Code", "code", {"inputmode": "numeric", "autocomplete": "one-time-code"}) }}
  <button class="button" style="background: var(--danger)">Delete my account</button>
</form>
<p><a href="/delete-account">Get a new code</a></p>
{% else %}
<h1>Delete your account</h1>
<p class="muted">You don’t need the app. We’ll email you a code to confirm that it’s you.</p>
<form method="post" action="/delete-account">
  {{ field("Email", "email", {"type": "email", "autocomplete": "email", "value": email}) }}
  <button class="button">Email me a code</button>
</form>
<h2>What we erase</h2>
<p>Your profile, listings, applications, CV, bank accounts and identity documents. Your campaigns are cancelled. A proof that is waiting for review is erased once it is decided.</p>
<h2>What we keep</h2>
<p>Payment records, without your name, and a scrambled form of your email that prevents repeat referral bonuses and lets you claim your balance.</p>
<h2>Your money</h2>
<p>Withdraw it in the app first if you can. Anything left stays in your wallet until you claim it from a new account with the same email.</p>
{% endif %}
{% endblock %}
