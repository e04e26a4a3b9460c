<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:," />
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; padding: 20px; background: #f8fafc; color: #0f172a; font: 15px/22px system-ui, sans-serif; }
      h1 { margin: 0 0 8px; font-size: 24px; line-height: 32px; }
      h2 { margin: 24px 0 8px; font-size: 17px; }
      p { margin: 0 0 12px; color: #5b6b82; overflow-wrap: anywhere; }
      button, .button { min-height: 36px; padding: 6px 12px; border: 1px solid #8593a8; border-radius: 8px; background: #fff; color: inherit; font: inherit; text-align: center; text-decoration: none; cursor: pointer; }
      .primary, [aria-pressed='true'] { border-color: #15803d; background: #15803d; color: #fff; }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>{% block content %}{% endblock %}</body>
</html>
