import pytest

from tests.environment_builders import GatewayClient, add_room


@pytest.fixture
def room(center):
    return add_room(center)


@pytest.fixture
def gateway(center, room):
    return GatewayClient(center, room)
