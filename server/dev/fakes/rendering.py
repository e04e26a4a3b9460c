from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from ojaiki.wallet.formatting import format_naira

environment = Environment(loader=PackageLoader("dev.fakes"), autoescape=True, undefined=StrictUndefined)
environment.filters["naira"] = format_naira


def render_fake_page(template_name: str, **values: Any) -> HTMLResponse:
    return HTMLResponse(environment.get_template(template_name).render(values))
