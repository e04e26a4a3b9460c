<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Ojaiki</title>
    <link rel="icon" href="data:," />
    {% block head %}{% endblock %}
    <style>
      :root { color-scheme: light dark; --page: #f8fafc; --card: #fff; --text: #0f172a; --muted: #5b6b82; --divider: #e2e8f0; --border: #8593a8; --primary: #15803d; --on-primary: #fff; --link: #15803d; --danger: #b91c1c; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #0b1220; --card: #162033; --text: #f8fafc; --muted: #94a3b8; --divider: #27344b; --border: #64748b; --primary: #22c55e; --on-primary: #052e16; --link: #4ade80; --danger: #f87171; }
      }
      * { box-sizing: border-box; }
      body { margin: 0 auto; max-width: 560px; padding: 20px; background: var(--page); color: var(--text); font: 15px/22px Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
      header { display: flex; align-items: center; gap: 8px; margin-bottom: 20px; font-size: 20px; font-weight: 700; }
      main { padding: 20px; border: 1px solid var(--divider); border-radius: 20px; background: var(--card); }
      main img { display: block; width: 100%; border-radius: 12px; margin-bottom: 16px; }
      h1 { margin: 0 0 8px; font-size: 24px; line-height: 30px; }
      h2 { margin: 24px 0 4px; font-size: 17px; }
      a { color: var(--link); }
      label { display: block; margin-top: 16px; font-weight: 600; }
      input { width: 100%; height: 52px; margin-top: 4px; padding: 0 16px; border: 1px solid var(--border); border-radius: 12px; background: none; color: inherit; font: inherit; }
      .button { display: block; width: 100%; margin-top: 20px; padding: 15px; border: 0; border-radius: 12px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
      .muted { color: var(--muted); }
      .error { color: var(--danger); }
    </style>
  </head>
  <body>
    <header>
      <svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true"><circle cx="14" cy="18" r="9.5" fill="none" stroke="var(--primary)" stroke-width="5" /><circle cx="26" cy="6" r="4" fill="#fbbf24" /></svg>
      Ojaiki
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
