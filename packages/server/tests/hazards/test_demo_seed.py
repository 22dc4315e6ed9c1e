import pytest

from dev.seeds.hazards import seed_hazards
from dev.seeds.users import seed_test_logins
from tests.factories.hazards import MONACO_BBOX

BOULEVARD_ALBERT_1ER_BBOX = "7.418,43.731,7.425,43.739"


@pytest.fixture
def moderator_client(client):
    users_by_role = seed_test_logins()
    seed_hazards(users_by_role)
    return client.sign_in(users_by_role["moderator"])


def test_simulator_drive_has_one_pothole(moderator_client):
    page = moderator_client.get(f"/api/hazards?bbox={BOULEVARD_ALBERT_1ER_BBOX}").json

    assert [hazard["type"] for hazard in page["items"]] == ["pothole"]


def test_demo_has_one_hotspot(moderator_client):
    page = moderator_client.get(f"/api/hotspots?bbox={MONACO_BBOX}").json

    assert [hotspot["crashCount90d"] for hotspot in page["items"]] == [4]


def test_demo_queue_has_a_hidden_and_a_visible_item(moderator_client):
    page = moderator_client.get("/api/moderation/queue").json

    assert [case["hidden"] for case in page["items"]] == [True, False]
