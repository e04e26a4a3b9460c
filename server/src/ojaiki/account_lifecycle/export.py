from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from ojaiki.account_lifecycle.domains import USER_DATA_MODULES
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession


def convert_keys_to_camel_case(value: Any) -> Any:
    if isinstance(value, dict):
        return {to_camel(key): convert_keys_to_camel_case(item) for key, item in value.items()}
    if isinstance(value, list):
        return [convert_keys_to_camel_case(item) for item in value]
    return value


async def export_account(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    sections: dict[str, Any] = {"exported_at": get_current_time()}
    for name, module in sorted(USER_DATA_MODULES.items()):
        if section := await module.export_user_data(db_session, user_id=user_id):
            sections[name] = section
    return dict(convert_keys_to_camel_case(to_jsonable_python(sections)))
