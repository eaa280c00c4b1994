"""Lists the routes of the OpenAPI document, and builds a valid request for any of them."""

from dataclasses import dataclass
from uuid import uuid4

from pydantic.alias_generators import to_camel

from tests.factories import build_email
from traymark.core.clock import get_current_time
from traymark.main import create_api

OPENAPI_DOCUMENT = create_api().openapi()

# Fields whose rules their JSON schema does not state.
VALUES_BY_FIELD = {"month": "2026-03", "timeZone": "Asia/Shanghai", "currency": "CNY"}
BUILDERS_BY_FORMAT = {
    "uuid": lambda: str(uuid4()),
    "email": build_email,
    "date": lambda: get_current_time().date().isoformat(),
    "date-time": lambda: get_current_time().isoformat(),
}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    operation: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    def list_parameters(self, location):
        return [entry for entry in self.operation.get("parameters", []) if entry["in"] == location]

    def has_path_id(self):
        """A path parameter that refers to a schema is an enum, which names no record."""
        return any("$ref" not in parameter["schema"] for parameter in self.list_parameters("path"))

    def build_url(self, record_ids):
        values = {
            entry["name"]: record_ids.get(to_camel(entry["name"]))
            or build_value(entry["schema"], {})
            for entry in self.list_parameters("path")
        }
        return self.path.format(**values)

    def send_request(self, client, record_ids):
        """Send the required fields, and every field that has a value in `record_ids`."""
        parameters = self.list_parameters("query")
        query_schema = {
            "type": "object",
            "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
            "required": [parameter["name"] for parameter in parameters if parameter["required"]],
        }
        content = self.operation.get("requestBody", {}).get("content", {}).get("application/json")
        values = VALUES_BY_FIELD | record_ids
        return client.request(
            self.method,
            self.build_url(record_ids),
            params=build_value(query_schema, values),
            json=build_value(content["schema"], values) if content else None,
        )


def build_value(schema, values_by_field):
    match schema:
        case {"$ref": reference}:
            target = OPENAPI_DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
            return build_value(target, values_by_field)
        case {"anyOf": [first_schema, *_]} | {"oneOf": [first_schema, *_]}:
            return build_value(first_schema, values_by_field)
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"type": "object"}:
            return {
                name: values_by_field.get(name) or build_value(field_schema, values_by_field)
                for name, field_schema in schema.get("properties", {}).items()
                if name in schema.get("required", []) or name in values_by_field
            }
        case {"type": "array"}:
            return [build_value(schema["items"], values_by_field)]
        case {"type": "integer" | "number"}:
            return 1
        case {"type": "boolean"}:
            return True
        case {"format": format_name}:
            return BUILDERS_BY_FORMAT[format_name]()
        case _:
            return uuid4().hex[:12]


ROUTES = [
    Route(method.upper(), path, operation)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
