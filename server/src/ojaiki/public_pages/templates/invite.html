{% extends "base.html" %}
{% set summary = "Earn from social tasks, find jobs, hire artisans, and buy or sell, with one wallet." %}
{% block title %}{{ first_name }} invited you{% endblock %}
{% block head %}
    <meta name="robots" content="noindex" />
    <meta property="og:site_name" content="Ojaiki" />
    <meta property="og:title" content="{{ first_name }} invited you to Ojaiki" />
    <meta property="og:description" content="{{ summary }}" />
    <style>
      .code { margin: 4px 0 0; padding: 16px; border: 2px dashed var(--border); border-radius: 12px; font-size: 28px; font-weight: 700; line-height: 34px; letter-spacing: 3px; text-align: center; user-select: all; }
    </style>
{% endblock %}
{% block content %}
      <h1>{{ first_name }} invited you to Ojaiki</h1>
      <p>{{ summary }}</p>
      <h2>Your invite code</h2>
      <p class="code">{{ referral_code }}</p>
      <p class="muted">Enter it when you create your free account. {{ first_name }} gets a bonus if you later become a member.</p>
      <a class="button" href="ojaiki://invite/{{ referral_code }}">Open in Ojaiki</a>
      {% include "store_links.html" %}
{% endblock %}
