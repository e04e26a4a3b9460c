{% extends "base.html" %}
{% block title %}Back to your wallet{% endblock %}
{% block head %}<meta http-equiv="refresh" content="0; url={{ app_return_url }}" />{% endblock %}
{% block content %}
<h1>Back to your wallet</h1>
<p class="muted">Ojaiki will confirm your payment with Paystack and show you the result. You can close this page.</p>
<a class="button" href="{{ app_return_url }}">Return to Ojaiki</a>
{% endblock %}
