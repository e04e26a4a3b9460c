from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' https: data:; base-uri 'none'"

environment = Environment(loader=PackageLoader("ojaiki.public_pages"), autoescape=True, undefined=StrictUndefined)


def render_page(template_name: str, *, status_code: int = 200, **values: Any) -> HTMLResponse:
    return HTMLResponse(
        environment.get_template(template_name).render(values),
        status_code=status_code,
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )
