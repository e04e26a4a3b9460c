from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

LAGOS_TIMEZONE = ZoneInfo("Africa/Lagos")


def get_current_time() -> datetime:
    """Return the application's time. Queries bind this value instead of SQL `now()`, so one clock decides."""
    return datetime.now(UTC)


def get_lagos_date() -> date:
    return datetime.now(LAGOS_TIMEZONE).date()
