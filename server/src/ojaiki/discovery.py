from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules

import ojaiki


def import_domain_modules(module_name: str) -> None:
    """Import `ojaiki.<package>.<module_name>` from each package that has it, which registers its tables or tasks."""
    for package in iter_modules(ojaiki.__path__, prefix="ojaiki."):
        if package.ispkg and find_spec(f"{package.name}.{module_name}"):
            import_module(f"{package.name}.{module_name}")
