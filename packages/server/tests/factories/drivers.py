import factory

from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from waykeep.core.database import db
from waykeep.features.drivers.models import DriverProfile, DriverReview, VehicleType


class DriverProfileFactory(ModelFactory):
    class Meta:
        model = DriverProfile

    user = factory.SubFactory(UserFactory)
    display_name = factory.Sequence(lambda index: f"Driver {index}")
    vehicle_type = VehicleType.CAR
    seats = 4
    area = "Monte-Carlo"


class DriverReviewFactory(ModelFactory):
    class Meta:
        model = DriverReview

    driver = factory.SubFactory(DriverProfileFactory)
    author = factory.SubFactory(UserFactory)
    stars = 5
    comment = "Careful and on time."

    @factory.post_generation
    def add_to_driver_totals(self, _create, _extracted):
        if not self.hidden:
            self.driver.rating_sum += self.stars
            self.driver.rating_count += 1
            db.session.commit()
