from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.hazards import MONACO_BBOX, HazardFactory
from waykeep.features.hazards.tasks import expire_unconfirmed_hazards


def submit_vote(client, hazard, vote):
    return client.put(f"/api/hazards/{hazard.id}/vote", json={"vote": vote})


def test_repeated_vote_counts_once(user_client):
    hazard = HazardFactory(confirmations=1)

    submit_vote(user_client, hazard, "confirm")
    submit_vote(user_client, hazard, "confirm")

    assert hazard.confirmations == 2


def test_changed_vote_moves_between_the_counts(user_client):
    hazard = HazardFactory(confirmations=1)
    submit_vote(user_client, hazard, "confirm")

    detail = submit_vote(user_client, hazard, "gone").json

    assert (detail["confirmations"], detail["goneVotes"], detail["myVote"]) == (1, 1, "gone")


def test_simultaneous_votes_all_count(client):
    hazard = HazardFactory(confirmations=1)
    url = f"/api/hazards/{hazard.id}/vote"
    clients = [client.sign_in(user) for user in UserFactory.create_batch(8)]

    with ThreadPoolExecutor(len(clients)) as executor:
        list(executor.map(lambda voter: voter.put(url, json={"vote": "confirm"}), clients))

    assert clients[0].get(f"/api/hazards/{hazard.id}").json["confirmations"] == 9


@pytest.mark.parametrize(
    ("confirmations", "gone_votes", "expected_status"),
    [(1, 2, "active"), (2, 3, "expired"), (3, 3, "active"), (3, 4, "expired")],
)
def test_three_gone_votes_above_the_confirmations_expire_a_hazard(
    user_client, confirmations, gone_votes, expected_status
):
    hazard = HazardFactory(confirmations=confirmations, gone_votes=gone_votes - 1)

    assert submit_vote(user_client, hazard, "gone").json["status"] == expected_status


def test_replay_of_the_deciding_gone_vote_returns_the_first_result(user_client):
    hazard = HazardFactory(gone_votes=2)
    first_response = submit_vote(user_client, hazard, "gone")

    assert submit_vote(user_client, hazard, "gone").json == first_response.json


def test_expired_hazard_cannot_be_confirmed(user_client):
    response = submit_vote(user_client, HazardFactory(expired=True), "confirm")

    assert (response.status_code, response.json["code"]) == (409, "hazard_not_active")


@pytest.mark.parametrize(("age_days", "expected_count"), [(59, 1), (60, 0)])
def test_unconfirmed_hazard_is_listed_for_60_days(user_client, clock, age_days, expected_count):
    HazardFactory()

    clock.advance_time(days=age_days)

    assert len(user_client.get(f"/api/hazards?bbox={MONACO_BBOX}").json["items"]) == expected_count


@pytest.mark.parametrize(("vote", "expected_status"), [("confirm", "active"), ("gone", "expired")])
def test_only_a_confirmation_restarts_the_60_days(user_client, clock, vote, expected_status):
    hazard = HazardFactory()
    clock.advance_time(days=50)
    submit_vote(user_client, hazard, vote)

    clock.advance_time(days=50)

    assert user_client.get(f"/api/hazards/{hazard.id}").json["status"] == expected_status


@pytest.mark.usefixtures("app")
def test_task_flags_only_hazards_unconfirmed_for_60_days(clock):
    old_hazard = HazardFactory()
    clock.advance_time(days=60)
    new_hazard = HazardFactory()

    expire_unconfirmed_hazards.run()

    assert (old_hazard.expired, new_hazard.expired) == (True, False)


def test_vote_on_an_unknown_hazard_is_not_found(user_client):
    response = user_client.put(f"/api/hazards/{uuid4()}/vote", json={"vote": "gone"})

    assert (response.status_code, response.json["code"]) == (404, "hazard_not_found")
