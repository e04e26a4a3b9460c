{% extends "base.html" %}
{% block title %}{{ preview.title }}{% endblock %}
{% block head %}
    <meta name="description" content="{{ preview.summary }}" />
    <meta property="og:site_name" content="Ojaiki" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="{{ page_url }}" />
    <meta property="og:title" content="{{ preview.title }}" />
    <meta property="og:description" content="{{ preview.summary }}" />
    {% if preview.image_url %}<meta property="og:image" content="{{ preview.image_url }}" />{% endif %}
{% endblock %}
{% block content %}
      {% if preview.image_url %}<img src="{{ preview.image_url }}" alt="{{ preview.title }}" />{% endif %}
      <h1>{{ preview.title }}</h1>
      <p>{{ preview.summary }}</p>
      {% if preview.is_scam_flagged %}<p class="error">This listing may ask for a fee or your private details. Never pay in advance or share a code.</p>{% endif %}
      <p class="muted">Open Ojaiki to see the details and get in touch.</p>
      <a class="button" href="{{ app_url }}">Open in Ojaiki</a>
      {% include "store_links.html" %}
{% endblock %}
