from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.drivers import DriverProfileFactory, DriverReviewFactory
from tests.factories.hazards import ORIGIN, HazardFactory, HazardNoteFactory
from tests.factories.tours import TourOfferFactory


def build_report(item, target_type="note", **changes):
    return {"targetType": target_type, "targetId": str(item.id), "reason": "Spam", **changes}


@pytest.mark.parametrize(("user_count", "expected_hidden"), [(2, False), (3, True)])
@pytest.mark.parametrize(
    ("target_type", "item_factory"),
    [
        ("hazard", HazardFactory),
        ("note", HazardNoteFactory),
        ("driver", DriverProfileFactory),
        ("review", DriverReviewFactory),
        ("tour", TourOfferFactory),
    ],
)
def test_three_users_hide_an_item(
    report_as_new_users, target_type, item_factory, user_count, expected_hidden
):
    item = item_factory()

    report_as_new_users(target_type, item, user_count)

    assert item.hidden == expected_hidden


def test_only_moderators_see_a_hidden_note(
    user_client, moderator_client, note, report_as_new_users
):
    report_as_new_users("note", note, 3)

    user_detail = user_client.get(f"/api/hazards/{note.hazard_id}").json
    moderator_detail = moderator_client.get(f"/api/hazards/{note.hazard_id}").json

    assert (user_detail["notes"], user_detail["noteCount"]) == ([], 0)
    assert [item["hidden"] for item in moderator_detail["notes"]] == [True]


def test_only_moderators_see_a_hidden_hazard(user_client, moderator_client, report_as_new_users):
    hazard = HazardFactory()

    report_as_new_users("hazard", hazard, 3)

    assert user_client.get(f"/api/hazards/{hazard.id}").status_code == 404
    assert moderator_client.get(f"/api/hazards/{hazard.id}").json["status"] == "hidden"


def test_repeats_by_one_user_are_one_report(user_client, note):
    responses = [user_client.post("/api/reports", json=build_report(note)) for _ in range(3)]

    assert len({response.json["id"] for response in responses}) == 1
    assert not note.hidden


def test_simultaneous_reports_share_one_case(client, moderator_client, note):
    body = build_report(note)
    clients = [client.sign_in(user) for user in UserFactory.create_batch(3)]

    with ThreadPoolExecutor(len(clients)) as executor:
        list(executor.map(lambda reporter: reporter.post("/api/reports", json=body), clients))

    [case] = moderator_client.get("/api/moderation/queue").json["items"]
    assert (case["reportCount"], case["hidden"]) == (3, True)


def test_id_of_a_merged_hazard_report_addresses_the_hazard(user_client):
    hazard = HazardFactory()
    report_id = str(uuid4())
    user_client.post("/api/hazards", json={"id": report_id, "type": "pothole", **ORIGIN})

    body = build_report(hazard, "hazard", targetId=report_id)

    assert user_client.post("/api/reports", json=body).json["targetId"] == str(hazard.id)


def test_target_of_another_type_is_not_found(user_client, note):
    response = user_client.post("/api/reports", json=build_report(note, "driver"))

    assert (response.status_code, response.json["code"]) == (404, "target_not_found")


def test_id_of_another_report_is_refused(user_client, note):
    report_id = user_client.post("/api/reports", json=build_report(note)).json["id"]

    response = user_client.post(
        "/api/reports", json=build_report(HazardNoteFactory(), id=report_id)
    )

    assert response.json["code"] == "id_conflict"


def test_blank_reason_is_refused(user_client, note):
    response = user_client.post("/api/reports", json=build_report(note, reason=" "))

    assert response.json["fields"].keys() == {"reason"}


def test_reports_are_limited_per_user(user_client, note):
    for _ in range(30):
        user_client.post("/api/reports", json=build_report(note))

    response = user_client.post("/api/reports", json=build_report(note))

    assert (response.status_code, response.json["code"]) == (429, "report_limit_reached")
