{% extends "base.html" %}
{% block title %}No longer available{% endblock %}
{% block content %}
      <h1>No longer available</h1>
      <p class="muted">This listing was closed or removed. There is plenty more in the app.</p>
      <a class="button" href="ojaiki://">Open Ojaiki</a>
      {% include "store_links.html" %}
{% endblock %}
