import re
from typing import Annotated

from pydantic import BeforeValidator, Field

from ojaiki.core.text import normalize_text

CODE_LENGTH = 6


def remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", normalize_text(value)) if isinstance(value, str) else value


EmailedCode = Annotated[str, Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(remove_separators)]
