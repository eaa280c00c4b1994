import pytest

from tests.factories import CenterFactory
from tests.routes.access_table import EVERY_ROLE_ROUTES, PUBLIC_ROUTES, get_expected_roles
from tests.routes.openapi_routes import ROUTES
from tests.routes.populated_center import PRIVATE_TEXT, PopulatedCenter
from traymark.accounts.permissions import Role

ROUTES_WITH_PATH_IDS = [route for route in ROUTES if route.has_path_id()]


@pytest.fixture(scope="module")
def clients_by_role(api):
    center = CenterFactory(api)
    return {role: center.create_client(role) for role in Role}


@pytest.fixture(scope="module")
def owner(api):
    return PopulatedCenter(api)


def is_admitted(client, route):
    """Send no body and unknown ids: access is checked before either of them."""
    response = client.request(route.method, route.build_url({}))
    return response.status_code not in (401, 403)


def test_access_table_opens_only_existing_routes():
    assert {str(route) for route in ROUTES} >= PUBLIC_ROUTES | EVERY_ROLE_ROUTES


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_only_public_routes_admit_a_request_without_a_token(anonymous_client, route):
    assert is_admitted(anonymous_client, route) == (str(route) in PUBLIC_ROUTES)


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_admits_the_roles_of_the_permission_table(clients_by_role, route):
    roles = {role for role, client in clients_by_role.items() if is_admitted(client, route)}

    assert roles == get_expected_roles(str(route))


@pytest.mark.parametrize("route", ROUTES_WITH_PATH_IDS, ids=str)
def test_record_is_found_only_by_its_own_center(owner, clients_by_role, route):
    foreign_response = route.send_request(clients_by_role[Role.ADMIN], owner.record_ids)
    own_response = route.send_request(owner.admin, owner.record_ids)

    assert foreign_response.status_code == 404, foreign_response.text
    assert own_response.status_code != 404, own_response.text


def test_no_route_reveals_or_changes_the_records_of_another_center(api, other_center):
    owner = PopulatedCenter(api)
    rows_before = owner.dump_rows()

    responses = {
        str(route): route.send_request(other_center.admin, owner.record_ids) for route in ROUTES
    }

    assert [name for name, response in responses.items() if PRIVATE_TEXT in response.text] == []
    assert owner.dump_rows() == rows_before
