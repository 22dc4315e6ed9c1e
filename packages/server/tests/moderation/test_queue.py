from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.drivers import DriverProfileFactory, DriverReviewFactory
from tests.factories.hazards import ORIGIN, HazardNoteFactory
from tests.factories.places import StreetFactory
from tests.factories.tours import TourOfferFactory


def list_queue(client):
    return client.get("/api/moderation/queue").json["items"]


def list_decisions(client):
    return client.get("/api/moderation/decisions").json["items"]


def decide_case(client, case, decision):
    return client.put(f"/api/moderation/cases/{case['id']}/decision", json={"decision": decision})


@pytest.fixture
def note_case(moderator_client, note, report_as_new_users):
    report_as_new_users("note", note, 3)
    return list_queue(moderator_client)[0]


@pytest.mark.usefixtures("note_case")
def test_note_is_queued_with_its_hazard_and_the_reasons(moderator_client):
    StreetFactory(name="Rue Grimaldi", **ORIGIN)

    [case] = list_queue(moderator_client)

    assert (case["note"]["text"], case["hazard"]["street"]) == ("Cheap tyres here", "Rue Grimaldi")
    assert [report["reason"] for report in case["reports"]] == ["Spam"] * 3


def test_review_is_queued_with_its_driver(moderator_client, report_as_new_users):
    review = DriverReviewFactory(comment="Rude", driver__display_name="Marco")
    report_as_new_users("review", review, 1)

    [case] = list_queue(moderator_client)

    assert (case["review"]["comment"], case["driver"]["displayName"]) == ("Rude", "Marco")


def test_tour_is_queued_with_its_operator(moderator_client, report_as_new_users):
    report_as_new_users("tour", TourOfferFactory(title="Eze", operator__display_name="Marco"), 1)

    [case] = list_queue(moderator_client)

    assert (case["tour"]["title"], case["driver"]["displayName"]) == ("Eze", "Marco")


@pytest.mark.usefixtures("note_case")
def test_hidden_item_precedes_a_newer_visible_one(moderator_client, report_as_new_users, clock):
    clock.advance_time(hours=1)
    report_as_new_users("note", HazardNoteFactory(), 1)

    first_page = moderator_client.get("/api/moderation/queue?limit=1").json
    second_page = moderator_client.get(
        "/api/moderation/queue", query_string={"cursor": first_page["nextCursor"]}
    ).json

    assert [case["hidden"] for case in first_page["items"] + second_page["items"]] == [True, False]


def test_restore_shows_the_item_and_closes_the_case(moderator_client, note, note_case):
    decide_case(moderator_client, note_case, "restore")

    assert (note.hidden, list_queue(moderator_client)) == (False, [])


def test_remove_hides_an_item_with_one_report(moderator_client, note, report_as_new_users):
    report_as_new_users("note", note, 1)

    decide_case(moderator_client, list_queue(moderator_client)[0], "remove")

    assert (note.hidden, list_queue(moderator_client)) == (True, [])


@pytest.mark.parametrize(("user_count", "expected_hidden"), [(2, False), (3, True)])
def test_restored_item_needs_three_new_reports(
    moderator_client, note, note_case, report_as_new_users, user_count, expected_hidden
):
    decide_case(moderator_client, note_case, "restore")

    report_as_new_users("note", note, user_count)

    assert note.hidden == expected_hidden


def test_dismissed_reporter_cannot_reopen_a_case(moderator_client, note, report_as_new_users):
    [reporter_client] = report_as_new_users("note", note, 1)
    decide_case(moderator_client, list_queue(moderator_client)[0], "restore")

    reporter_client.post(
        "/api/reports", json={"targetType": "note", "targetId": str(note.id), "reason": "Spam"}
    )

    assert list_queue(moderator_client) == []


def test_late_report_does_not_requeue_a_removed_item(
    moderator_client, note, note_case, report_as_new_users
):
    decide_case(moderator_client, note_case, "remove")

    report_as_new_users("note", note, 1)

    assert list_queue(moderator_client) == []


def test_record_names_who_decided_and_when(moderator_client, note_case, clock):
    clock.advance_time(hours=1)

    decide_case(moderator_client, note_case, "remove")

    [case] = list_decisions(moderator_client)
    assert (case["decision"], case["moderatorName"]) == ("remove", "Nadia")
    assert case["decidedAt"] == "2027-03-15T13:00:00Z"


def test_repeated_decision_keeps_the_first_moderator(client, moderator_client, note_case):
    decide_case(moderator_client, note_case, "remove")

    response = decide_case(client.sign_in(UserFactory(is_moderator=True)), note_case, "remove")

    assert response.json["moderatorName"] == "Nadia"


def test_different_decision_on_a_closed_case_is_refused(moderator_client, note_case):
    decide_case(moderator_client, note_case, "remove")

    assert decide_case(moderator_client, note_case, "restore").json["code"] == "already_decided"


def test_unknown_case_is_not_found(moderator_client):
    assert decide_case(moderator_client, {"id": uuid4()}, "remove").status_code == 404


@pytest.mark.parametrize("path", ["queue", "decisions"])
def test_only_a_moderator_lists_cases(user_client, path):
    assert user_client.get(f"/api/moderation/{path}").status_code == 403


def test_only_a_moderator_decides(user_client, note_case):
    assert decide_case(user_client, note_case, "restore").status_code == 403


@pytest.mark.usefixtures("moderator_client")
def test_report_refreshes_the_moderators_queue(note, report_as_new_users, published_events):
    report_as_new_users("note", note, 1)

    assert [event.payload for event in published_events] == [{"resource": "moderation"}]


@pytest.mark.parametrize(("user_count", "expected_report_counts"), [(1, []), (3, [0])])
def test_deleting_its_reporters_leaves_only_a_hidden_item_queued(
    moderator_client, note, report_as_new_users, user_count, expected_report_counts
):
    for reporter_client in report_as_new_users("note", note, user_count):
        reporter_client.delete("/api/me")

    assert [case["reportCount"] for case in list_queue(moderator_client)] == expected_report_counts


def test_deleting_a_drivers_account_deletes_the_case(
    user, user_client, moderator_client, report_as_new_users
):
    report_as_new_users("driver", DriverProfileFactory(user=user), 3)

    user_client.delete("/api/me")

    assert list_queue(moderator_client) == []


def test_deleting_a_moderators_account_anonymises_the_decision(client, moderator_client, note_case):
    decide_case(moderator_client, note_case, "remove")

    moderator_client.delete("/api/me")

    [case] = list_decisions(client.sign_in(UserFactory(is_moderator=True)))
    assert (case["decision"], case["moderatorName"]) == ("remove", None)
