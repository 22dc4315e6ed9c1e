from tests.factories.base import ModelFactory
from waykeep.features.regions.models import DrivingSide, Region


class RegionFactory(ModelFactory):
    class Meta:
        model = Region

    name = "Monaco"
    country_code = "MC"
    emergency_number = "112"
    driving_side = DrivingSide.RIGHT
    west = 7.40
    south = 43.72
    east = 7.44
    north = 43.76
