import pytest

from tests.factories.tours import TourOfferFactory


@pytest.fixture
def tour(app):
    """Has 30 seats on 20 and 27 March 2027. The clock starts on 15 March."""
    return TourOfferFactory(operator__user__phone="+33639980103")


@pytest.fixture
def operator_client(client, tour):
    return client.sign_in(tour.operator.user)
