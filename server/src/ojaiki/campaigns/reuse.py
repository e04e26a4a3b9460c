"""Flags that help a reviewer to notice recycled proof. They never reject anything."""

import re
from contextlib import suppress

from sqlalchemy import bindparam, exists, func, select

from ojaiki.campaigns.errors import InvalidTargetError
from ojaiki.campaigns.models import Submission
from ojaiki.campaigns.targets import find_target_handle, parse_target_url
from ojaiki.core.database import DatabaseSession
from ojaiki.core.text import normalize_text
from ojaiki.reference_data.campaigns import Platform

NIGERIAN_PHONE_NUMBER = re.compile(r"(?:\+?234|0)?0?([789]\d{9})")
# With EXISTS the planner expects an early match and scans the table, but most images are new. A count uses the index.
REUSE_STATEMENT = select(
    select(func.count() > 0).where(Submission.image_hashes.overlap(bindparam("image_hashes"))).scalar_subquery(),
    exists().where(Submission.handle_key == bindparam("handle_key"), Submission.earner_id != bindparam("earner_id")),
)


def build_handle_key(platform: Platform, handle: str) -> str | None:
    """Return one key for every way of writing a handle: `@Name`, `name`, a profile link, or a phone number."""
    with suppress(InvalidTargetError):
        target = parse_target_url(handle)
        handle = find_target_handle(target) or target.url.rpartition("/")[2]
    name = re.sub(r"[\s@()-]", "", normalize_text(handle)).casefold()
    if phone_number := NIGERIAN_PHONE_NUMBER.fullmatch(name):
        name = phone_number[1]
    return f"{platform}:{name}" if name else None


async def flag_reuse(db_session: DatabaseSession, submission: Submission) -> None:
    """Compare the unsaved `submission` with every earlier one."""
    parameters = {
        "image_hashes": submission.image_hashes,
        "handle_key": submission.handle_key,
        "earner_id": submission.earner_id,
    }
    flags = (await db_session.execute(REUSE_STATEMENT, parameters)).one()
    submission.is_image_reused, submission.is_handle_reused = flags
