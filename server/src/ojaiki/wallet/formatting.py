def format_naira(amount_kobo: int) -> str:
    """Return a non-negative amount as `₦5,000` or `₦19.99`, for notifications and mail."""
    naira, kobo = divmod(amount_kobo, 100)
    return f"₦{naira:,}.{kobo:02}" if kobo else f"₦{naira:,}"
