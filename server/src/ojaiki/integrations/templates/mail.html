<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  {# Mail clients discard style sheets and block remote images, so the styles are inline and the logo is text. #}
  <body style="margin: 0; padding: 20px; background: #f8fafc; color: #0f172a; font: 15px/22px Inter, Arial, sans-serif">
    <table role="presentation" cellspacing="0" cellpadding="0" style="width: 100%; max-width: 520px; margin: 0 auto">
      <tr>
        <td style="padding: 20px 24px; border-radius: 20px 20px 0 0; background: #166534; color: #ffffff; font-size: 22px; font-weight: 700">
          Ojaiki<span style="color: #fbbf24">.</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #e2e8f0; border-top: 0; border-radius: 0 0 20px 20px; background: #ffffff">
          <h1 style="margin: 0; font-size: 20px; line-height: 26px">{{ subject }}</h1>
          {% for paragraph in paragraphs %}
          <p style="margin: 12px 0 0">{{ paragraph }}</p>
          {% endfor %}
          {% if code %}
          <p style="margin: 20px 0 12px; padding: 20px; border-radius: 12px; background: #dcfce7; color: #166534; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
          <p style="margin: 0; color: #5b6b82; font-size: 13px">It works once, for 15 minutes. Never share it, even with someone who says they work at Ojaiki.</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #5b6b82; font-size: 13px; text-align: center">
          Ojaiki will never ask for your password, PIN or codes.<br />
          Need help? Write to <a href="mailto:{{ support_email }}" style="color: #15803d">{{ support_email }}</a>
        </td>
      </tr>
    </table>
  </body>
</html>
