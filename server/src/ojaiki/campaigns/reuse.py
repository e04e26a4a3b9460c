"""Flags that help a reviewer to notice recycled proof. They never reject anything."""

import re
from contextlib import suppress

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import aliased

from ojaiki.campaigns.errors import InvalidTargetError
from ojaiki.campaigns.models import Submission
from ojaiki.campaigns.targets import find_target_handle, parse_target_url
from ojaiki.core.text import normalize_text
from ojaiki.reference_data.campaigns import Platform
from ojaiki.users.visibility import VIEWER_ID

NIGERIAN_PHONE_NUMBER = re.compile(r"(?:\+?234|0)?0?([789]\d{9})")
IMAGE_HASHES = bindparam("new_image_hashes", type_=Submission.image_hashes.type)
HANDLE_KEY = bindparam("new_handle_key", type_=Submission.handle_key.type)
Earlier = aliased(Submission, name="earlier")
# With EXISTS the planner expects an early match and scans the table, but most images are new. A count uses the index.
IS_IMAGE_REUSED = select(func.count() > 0).where(Earlier.image_hashes.overlap(IMAGE_HASHES)).scalar_subquery()
IS_HANDLE_REUSED = exists().where(Earlier.handle_key == HANDLE_KEY, Earlier.earner_id != VIEWER_ID)


def build_handle_key(platform: Platform, handle: str) -> str | None:
    """Return one key for every way of writing a handle: `@Name`, `name`, a profile link, or a phone number."""
    with suppress(InvalidTargetError):
        target = parse_target_url(handle)
        handle = find_target_handle(target) or target.url.rpartition("/")[2]
    name = re.sub(r"[\s@()-]", "", normalize_text(handle)).casefold()
    if phone_number := NIGERIAN_PHONE_NUMBER.fullmatch(name):
        name = phone_number[1]
    return f"{platform}:{name}" if name else None
