from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import requests

from dev.processes import wait_until
from tests.factories.accounts import UserFactory
from waykeep.core.database import db
from waykeep.features.accounts.service import create_session_token
from waykeep.features.trips.models import Trip

LOCATION = {"lat": 43.738418, "lng": 7.424616}


class ApiUser:
    """A new, signed-in account that calls one API process over HTTP."""

    def __init__(self, api_url):
        self.api_url = api_url
        self.account = UserFactory()
        self.email = self.account.email
        self.token = create_session_token(self.account)

    def send_request(self, method, path, body=None):
        response = requests.request(
            method,
            f"{self.api_url}/api{path}",
            json=body,
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=60,
        )
        assert response.ok, response.text
        return response.json() if response.content else None

    def add_contact(self, **fields):
        body = {"name": "Ana", "email": f"{uuid4().hex}@example.com", **fields}
        return self.send_request("POST", "/contacts", body)

    def raise_panic(self):
        return self.send_request("POST", "/panic-alerts", LOCATION)

    def start_overdue_trip(self):
        current_time = datetime.now(UTC)
        body = {
            "origin": {"name": "Port", **LOCATION},
            "destination": {"name": "Larvotto", "lat": 43.7459, "lng": 7.4342},
            "mode": "drive",
            "departAt": (current_time - timedelta(hours=1)).isoformat(),
            "expectedArriveAt": (current_time - timedelta(minutes=30)).isoformat(),
        }
        trip = self.send_request("POST", "/trips", body)
        return self.send_request("POST", f"/trips/{trip['id']}/start")

    def post_location(self):
        point = {**LOCATION, "at": datetime.now(UTC).isoformat()}
        return self.send_request("POST", "/location-points", {"points": [point]})

    def start_share(self, contact):
        return self.send_request("POST", "/share-sessions", {"viewerContactIds": [contact["id"]]})

    def list_deliveries(self, alert):
        return self.send_request("GET", f"/panic-alerts/{alert['id']}")["deliveries"]

    def list_delivery_states(self, alert):
        return {delivery["state"] for delivery in self.list_deliveries(alert)}


def skip_answer_timeout(user, trip):
    """Wait until `trip` is overdue, then end the 5 minutes that its traveller has to answer."""
    wait_until(lambda: user.send_request("GET", f"/trips/{trip['id']}")["status"] == "overdue")
    db.session.get_one(Trip, UUID(trip["id"])).next_escalation_at = datetime.now(UTC)
    db.session.commit()


def get_health(api_url):
    return requests.get(f"{api_url}/api/health", timeout=60)
