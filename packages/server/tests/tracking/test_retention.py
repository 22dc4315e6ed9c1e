import pytest
from sqlalchemy import func, select

from tests.factories.contacts import ContactFactory
from tests.factories.panic import PanicAlertFactory
from tests.factories.sharing import ShareSessionFactory
from tests.factories.tracking import LocationPointFactory, build_point_json
from tests.factories.trips import ActiveTripFactory
from waykeep.core.database import db
from waykeep.features.deliveries.sender import send_due_deliveries
from waykeep.features.tracking.models import LocationPoint
from waykeep.features.tracking.service import end_expired_events, purge_location_points

pytestmark = pytest.mark.usefixtures("app")


def count_points_after_purge():
    end_expired_events()
    purge_location_points()
    return db.session.scalar(select(func.count()).select_from(LocationPoint))


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(7 * 24 - 1, 1), (7 * 24, 0)])
def test_points_are_purged_seven_days_after_the_end(clock, elapsed_hours, expected_count):
    LocationPointFactory(event=ShareSessionFactory(ended_at=clock.get_current_time()))

    clock.advance_time(hours=elapsed_hours)

    assert count_points_after_purge() == expected_count


def test_points_of_an_open_share_are_kept(clock):
    LocationPointFactory(event=ShareSessionFactory())

    clock.advance_time(days=30)

    assert count_points_after_purge() == 1


def test_points_of_an_unresolved_alert_are_purged_after_its_expiry(clock):
    LocationPointFactory(event=PanicAlertFactory())

    clock.advance_time(days=8)

    assert count_points_after_purge() == 0


def test_account_deletion_leaves_no_row(user, user_client):
    ContactFactory(owner=user, phone="+33639980101")
    ActiveTripFactory(user=user)
    user_client.put("/api/me/device-token", json={"token": "token", "platform": "android"})
    user_client.post("/api/panic-alerts", json={})
    user_client.post("/api/location-points", json={"points": [build_point_json()]})
    send_due_deliveries()

    user_client.delete("/api/me")

    tables = db.metadata.sorted_tables
    assert [table.name for table in tables if db.session.execute(select(table)).first()] == []
