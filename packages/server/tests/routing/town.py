"""The road network of the routing tests. A position is (east_meters, north_meters).

Long Lane                 Upper Street
 +---+               +-------------------+               North Road
 |   |     West Lane |                   v East Lane         |
-+---+---------------+---------+---------+------------------( )---- East Road
<>   Main Street               | South Lane (no left turn)   |
 | Town Square                                           South Road
      ------ Island Road
"""

from tests.factories.extracts import ExtractBuilder

WEST_END = (-900, 0)
BELOW_LONG_LANE = (-300, 0)
BELOW_UPPER_STREET = (800, 0)
UPPER_STREET = (1000, 200)
EAST_LANE = (1500, 150)
MAIN_STREET_EAST = (1700, 0)
SOUTH_LANE = (1000, -250)
NORTH_ROAD = (2030, 400)
ISLAND_ROAD = (0, -3000)
BEYOND_SQUARE = (-1000, -400)
OPEN_SEA = (2000, -2000)


def build_town():
    town = ExtractBuilder()
    main_street = {"highway": "secondary"}
    west_id = town.add_road(
        "Main Street", (-1000, 0), (-500, 0), (-100, 0), (500, 0), (1000, 0), **main_street
    )
    town.add_road("Main Street", (1000, 0), (1500, 0), (2000, 0), **main_street)
    town.add_road("Long Lane", (-500, 0), (-500, 1500), (-100, 1500), (-100, 0))
    town.add_road("West Lane", (500, 0), (500, 200), ref="12")
    town.add_road("Upper Street", (500, 200), (1500, 200))
    town.add_road("East Lane", (1500, 200), (1500, 0), oneway="yes")
    south_lane_id = town.add_road("South Lane", (1000, -300), (1000, 0))
    town.add_turn_restriction("no_left_turn", south_lane_id, (1000, 0), west_id)
    ring = [(2000, 0), (2030, -30), (2060, 0), (2030, 30), (2000, 0)]
    town.add_way(*ring, junction="roundabout", **main_street)
    town.add_road("South Road", (2030, -30), (2030, -500))
    town.add_road("East Road", (2060, 0), (2500, 0))
    town.add_road("North Road", (2030, 30), (2030, 500))
    square = [(-1000, 0), (-1100, -50), (-1000, -100), (-900, -50), (-1000, 0)]
    town.add_road("Town Square", *square, highway="pedestrian", area="yes")
    town.add_road("Garden Path", (-1000, -100), BEYOND_SQUARE, highway="footway")
    town.add_road("Island Road", (-200, -3000), (200, -3000))
    return town
