{% if app_links.play_store_url %}<p><a href="{{ app_links.play_store_url }}">Get Ojaiki on Google Play</a></p>{% endif %}
{% if app_links.app_store_url %}<p><a href="{{ app_links.app_store_url }}">Get Ojaiki on the App Store</a></p>{% endif %}
