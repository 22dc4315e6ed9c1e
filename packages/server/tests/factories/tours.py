from datetime import date

import factory

from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from tests.factories.drivers import DriverProfileFactory
from waykeep.features.tours.models import Booking, TourCover, TourOffer


class TourOfferFactory(ModelFactory):
    class Meta:
        model = TourOffer

    operator = factory.SubFactory(DriverProfileFactory)
    title = "Menton market day"
    description = "Along the coast to the covered market."
    seats = 30
    price_text = "€28 each"
    dates = factory.List([date(2027, 3, 20), date(2027, 3, 27)])
    area = "Menton"
    cover = TourCover.TOWN


class BookingFactory(ModelFactory):
    class Meta:
        model = Booking

    tour = factory.SubFactory(TourOfferFactory)
    user = factory.SubFactory(UserFactory)
    date = factory.LazyAttribute(lambda booking: booking.tour.dates[0])
    party_size = 4
    pickup = "Port Hercule"
