import pytest

from tests.load_builders import start_sterilizer_load, start_wash_load


@pytest.fixture
def sterilizer(center):
    return center.add_equipment("sterilizer")


@pytest.fixture
def packed_packs(center):
    return center.add_packs("packed", 2)


@pytest.fixture
def counted_packs(center):
    return center.add_packs("counted", 2)


@pytest.fixture
def sterilizer_load(center, packed_packs, sterilizer):
    """A running gravity load of `packed_packs`."""
    return start_sterilizer_load(center, packed_packs, sterilizer)


@pytest.fixture
def wash_load(center, counted_packs, washer):
    """A running machine wash of `counted_packs`."""
    return start_wash_load(center, counted_packs, washer)


@pytest.fixture
def implant_packs(center):
    return center.add_packs("packed", 2, center.add_template(is_implant=True))


@pytest.fixture
def implant_load(center, implant_packs, sterilizer):
    """A running load of `implant_packs`, which requires a biological indicator."""
    return start_sterilizer_load(center, implant_packs, sterilizer)
