{% extends "base.html" %}
{% block title %}Invite not found{% endblock %}
{% block content %}
      <h1>This invite doesn’t work</h1>
      <p class="muted">Ask your friend to send the link again. You can also create a free account without a code.</p>
      <a class="button" href="ojaiki://">Open Ojaiki</a>
      {% include "store_links.html" %}
{% endblock %}
