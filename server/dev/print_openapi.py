import json

from dev.main import app

print(json.dumps(app.openapi(), indent=2))
