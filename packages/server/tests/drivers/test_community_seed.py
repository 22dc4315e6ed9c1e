import pytest

from dev.seeds.community import seed_community
from dev.seeds.users import seed_test_logins


@pytest.fixture
def clients_by_role(client):
    users_by_role = seed_test_logins()
    seed_community(users_by_role)
    return {role: client.sign_in(user) for role, user in users_by_role.items()}


def test_traveller_has_a_booking_in_every_status(clients_by_role):
    bookings = clients_by_role["traveller"].get("/api/bookings").json["items"]

    statuses = {booking["status"] for booking in bookings}
    assert statuses == {"requested", "accepted", "declined", "cancelled"}


def test_operator_has_pending_requests_on_a_30_seat_tour(clients_by_role):
    bookings = clients_by_role["operator"].get("/api/bookings/inbox?status=requested").json["items"]

    assert {booking["tour"]["seats"] for booking in bookings} == {30}
