{% extends "layout.html" %}
{% block title %}Ojaiki development controls{% endblock %}
{% block style %}
main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 520px), 1fr)); gap: 16px; }
iframe { width: 100%; height: calc(100vh - 124px); border: 1px solid #e2e8f0; border-radius: 20px; background: #fff; }
{% endblock %}
{% block content %}
<h1>Ojaiki development controls</h1>
<p>The fake providers’ outcomes and records. <a href="/">Reload</a> to see new payments and mail.</p>
<main>
  <iframe title="Paystack" src="/paystack/control"></iframe>
  <iframe title="Sent mail" src="/mail"></iframe>
</main>
{% endblock %}
