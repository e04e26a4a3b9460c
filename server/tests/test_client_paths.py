import re

import pytest

from dev.settings import REPOSITORY_DIRECTORY

# Matches `apiClient.get('/jobs')` and apiClient.post(`/jobs/${jobId}/close`).
API_CALL = re.compile(r"apiClient\s*\.(get|post|put|patch|delete)\(\s*(?:['`]([^'`]+)['`])?")
PATH_PARAMETER = re.compile(r"\$?\{[^}]+\}")


@pytest.mark.parametrize("client_name", ["mobile", "console"])
def test_client_calls_only_documented_routes(app, client_name):
    routes = {
        (method, PATH_PARAMETER.sub("{}", path.removeprefix("/api/v1")))
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }
    source_paths = (REPOSITORY_DIRECTORY / "apps" / client_name / "src").rglob("*.js*")
    calls = {
        (method, PATH_PARAMETER.sub("{}", path) or f"a computed path in {source_path.name}")
        for source_path in source_paths
        if ".test." not in source_path.name
        for method, path in API_CALL.findall(source_path.read_text(encoding="utf-8"))
    }

    assert calls
    assert calls - routes == set()
