"""Generation of the OpenAPI file from the routes' declarations."""

import json
import re
from typing import Any

from apiflask import APIFlask

from waykeep.core.errors import ERROR_SCHEMA

# APIFlask registers a nested Pydantic model once per parent, as "Parent.Child".
PARENT_PREFIX_PATTERN = re.compile(r"(?<=#/components/schemas/)\w+\.")

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(process_spec)


def process_spec(spec: Any) -> dict[str, Any]:
    """Give each schema one name, and each operation the shared error response."""
    result: dict[str, Any] = json.loads(PARENT_PREFIX_PATTERN.sub("", json.dumps(spec)))
    schemas: dict[str, Any] = {"ErrorResponse": ERROR_SCHEMA}
    for qualified_name, schema in result["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas have name={name}")
    result["components"]["schemas"] = dict(sorted(schemas.items()))
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
    return result
