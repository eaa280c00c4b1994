"""Sends each route valid and invalid requests that Schemathesis derives from its schema."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, seed, settings
from pydantic.alias_generators import to_camel
from schemathesis.checks import not_a_server_error

from tests.routes.populated_center import PopulatedCenter
from traymark.main import create_api

EXAMPLES_PER_ROUTE = 20

config = schemathesis.Config.from_dict(
    {"phases": {"coverage": {"enabled": False}}, "generation": {"with-security-parameters": False}}
)
schema = schemathesis.openapi.from_asgi("/openapi.json", create_api(), config=config)


@pytest.fixture(scope="module")
def populated_center(api):
    return PopulatedCenter(api)


def substitute_record_ids(value, record_ids):
    """Generated ids name no record, so most requests would otherwise end at a 404."""
    if isinstance(value, list):
        return [substitute_record_ids(item, record_ids) for item in value]
    if isinstance(value, dict):
        return {
            name: record_ids.get(to_camel(name)) or substitute_record_ids(item, record_ids)
            for name, item in value.items()
        }
    return value


@schema.parametrize()
@seed(310)
@settings(
    max_examples=EXAMPLES_PER_ROUTE,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_route_returns_no_server_error(case, populated_center):
    record_ids = populated_center.record_ids | {"version": 1}
    case.path_parameters = substitute_record_ids(case.path_parameters, record_ids)
    case.query = substitute_record_ids(case.query, record_ids)
    case.body = substitute_record_ids(case.body, record_ids)
    headers = {"Authorization": populated_center.admin.headers["Authorization"]}

    case.call_and_validate(headers=headers, checks=[not_a_server_error])

    if case.method == "PUT":
        populated_center.reset_editable_records()
