{% extends "base.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block content %}
<h1>{{ document.title }}</h1>
<p class="muted">Version {{ document.version }}</p>
<p>{{ document.summary }}</p>
{% for section in document.sections %}
<h2>{{ section.heading }}</h2>
{% for paragraph in section.paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
{% endfor %}
<p><a href="/terms">Terms of use</a> · <a href="/privacy">Privacy notice</a></p>
{% endblock %}
