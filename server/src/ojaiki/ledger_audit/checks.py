from dataclasses import dataclass

from sqlalchemy import Executable


@dataclass(frozen=True)
class Check:
    """An invariant, as a statement that selects the rows violating it, with the columns that explain each.

    One statement reads one snapshot, so a check reports nothing false while money is moving.
    """

    name: str
    statement: Executable
