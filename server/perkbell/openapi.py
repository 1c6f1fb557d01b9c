"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from flask import current_app
from pydantic.alias_generators import to_camel

from perkbell.schemas.errors import ErrorOutput

SCHEMA_REFERENCE_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_REFERENCE_PREFIX}ErrorOutput"}}},
}


def flatten_nested_schemas(document: dict[str, Any]) -> dict[str, Any]:
    """Rename `Parent.Child` schemas to `Child`, so that a shared model has one generated type."""
    text = re.sub(rf"{SCHEMA_REFERENCE_PREFIX}\w+\.", SCHEMA_REFERENCE_PREFIX, json.dumps(document))
    flattened: dict[str, Any] = json.loads(text)
    flattened["components"]["schemas"] = {
        name.rpartition(".")[2]: {key: value for key, value in schema.items() if key != "$defs"}
        for name, schema in flattened["components"]["schemas"].items()
    }
    for schema in flattened["components"]["schemas"].values():
        for property_schema in schema.get("properties", {}).values():
            property_schema.pop("title", None)
    return flattened


def list_guarded_operation_ids() -> set[str]:
    """Return the IDs that APIFlask gives to the routes behind `require_member`."""
    return {
        f"{method.lower()}_{rule.endpoint.replace('.', '_')}"
        for rule in current_app.url_map.iter_rules()
        for method in rule.methods or ()
        if hasattr(current_app.view_functions[rule.endpoint], "requires_token")
    }


def complete_document(document: dict[str, Any]) -> dict[str, Any]:
    error_schema = ErrorOutput.model_json_schema(ref_template=f"{SCHEMA_REFERENCE_PREFIX}{{model}}")
    document["components"]["schemas"].update(error_schema["$defs"], ErrorOutput=error_schema)
    guarded_operation_ids = list_guarded_operation_ids()
    for path_item in document["paths"].values():
        for operation in path_item.values():
            operation["responses"].update({"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE})
            if operation["operationId"] in guarded_operation_ids:
                operation["security"] = [{"BearerAuth": []}]
            for parameter in operation.get("parameters", []):
                if parameter["in"] == "path":
                    parameter["name"] = to_camel(parameter["name"])
                    if parameter["name"].endswith("Id"):
                        parameter["schema"] = {"type": "string", "format": "uuid"}
    document["paths"] = {
        re.sub(r"\{\w+\}", lambda match: f"{{{to_camel(match[0][1:-1])}}}", path): path_item
        for path, path_item in document["paths"].items()
    }
    return flatten_nested_schemas(document)


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={"BearerAuth": {"type": "http", "scheme": "bearer"}},
    )
    app.spec_processor(complete_document)  # type: ignore[arg-type]
