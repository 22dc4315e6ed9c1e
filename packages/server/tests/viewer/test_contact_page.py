import pytest

from tests.factories.drivers import DriverProfileFactory
from tests.factories.links import LinkFactory
from tests.factories.panic import PanicAlertFactory
from tests.factories.regions import RegionFactory
from tests.factories.sharing import ShareSessionFactory
from tests.factories.tracking import LocationPointFactory
from tests.factories.trips import AlertedTripFactory

COORDINATES = "43.74000, 7.42000"


def create_link(event_factory, user, **event_fields):
    event = event_factory(user=user, **event_fields)
    LocationPointFactory(event=event)
    return LinkFactory(event=event)


@pytest.fixture
def link(user):
    return create_link(PanicAlertFactory, user)


@pytest.fixture
def page_url(link):
    return f"/v/{link.token}"


@pytest.mark.parametrize(
    ("event_factory", "headline"),
    [
        (PanicAlertFactory, "needs help"),
        (AlertedTripFactory, "hasn’t checked in"),
        (ShareSessionFactory, "is sharing their location"),
    ],
)
def test_page_says_what_happened_and_where_without_javascript(
    client, user, event_factory, headline
):
    link = create_link(event_factory, user)

    text = client.get(f"/v/{link.token}").text

    assert headline in text
    assert COORDINATES in text


def test_page_offers_the_traveller_and_the_emergency_number(client, user, page_url):
    user.phone = "+16585550142"
    RegionFactory(emergency_number="119")

    text = client.get(page_url).text

    assert "tel:+16585550142" in text
    assert "tel:119" in text


def test_page_shows_the_plate_of_a_named_driver(client, user):
    link = create_link(AlertedTripFactory, user, driver=DriverProfileFactory(plate="K427"))

    assert "K427" in client.get(f"/v/{link.token}").text


def test_times_are_in_the_travellers_time_zone(client, user):
    user.time_zone = "America/Jamaica"
    link = create_link(PanicAlertFactory, user)

    assert "raised an SOS at 07:00" in client.get(f"/v/{link.token}").text


def test_name_is_escaped(client, user):
    user.display_name = '"><script>alert(1)</script>'
    link = create_link(PanicAlertFactory, user)

    assert "<script>alert" not in client.get(f"/v/{link.token}").text


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex, nofollow"),
    ],
)
def test_page_is_private(client, page_url, header, expected_value):
    assert client.get(page_url).headers[header] == expected_value


def test_android_directions_open_the_maps_app(client, page_url):
    response = client.get(page_url, headers={"User-Agent": "Mozilla/5.0 (Linux; Android 9)"})

    assert "geo:43.74,7.42" in response.text


def test_share_without_an_update_for_two_minutes_is_stale(client, clock, user):
    link = create_link(ShareSessionFactory, user)

    clock.advance_time(seconds=121)

    assert "Stale" in client.get(f"/v/{link.token}").text


def test_resolved_alert_shows_safety_and_no_location(client, user_client, link, page_url):
    user_client.post(f"/api/panic-alerts/{link.event_id}/resolve")

    text = client.get(page_url).text

    assert "is safe" in text
    assert "43.74" not in text


def test_expired_alert_does_not_claim_safety(client, clock, page_url):
    clock.advance_time(hours=25)

    text = client.get(page_url).text

    assert "hasn’t said they’re safe" in text
    assert "43.74" not in text


def test_removed_contacts_link_is_not_found(client, user_client, link, page_url):
    user_client.delete(f"/api/contacts/{link.contact_id}")

    assert client.get(page_url).status_code == 404


def test_unknown_link_gets_an_explanation(client):
    assert "This link doesn’t work" in client.get("/v/unknown").text


def test_link_preview_does_not_count_as_seen(client, link, page_url):
    client.get(page_url)

    assert link.seen_at is None


def test_refresh_counts_as_seen(client, clock, link, page_url):
    client.get(f"{page_url}?refresh=1")

    assert link.seen_at == clock.get_current_time()


def test_other_contacts_see_an_acknowledgement(client, link, page_url):
    other_link = LinkFactory(event=link.event, contact__name="Daniel")

    client.post(f"/v/{other_link.token}/acknowledge")

    assert "Daniel is on it" in client.get(page_url).text


def test_acknowledging_an_ended_event_returns_to_the_page(client, clock, page_url):
    clock.advance_time(hours=25)

    assert client.post(f"{page_url}/acknowledge").location == page_url


def test_opening_the_opt_out_page_changes_nothing(client, link, page_url):
    client.get(f"{page_url}/opt-out")

    assert not link.contact.is_opted_out


def test_recipient_can_stop_messages(client, link, page_url):
    client.post(f"{page_url}/opt-out")

    assert link.contact.is_opted_out


def test_recipient_can_resume_messages(client, link, page_url):
    client.post(f"{page_url}/opt-out")

    client.post(f"{page_url}/opt-out", data={"resume": ""})

    assert not link.contact.is_opted_out
