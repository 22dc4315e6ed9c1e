"""What each feature contributes to the application."""

from waykeep.features.account_deletion import routes as account_deletion_routes
from waykeep.features.accounts import commands as accounts_commands
from waykeep.features.accounts import routes as accounts_routes
from waykeep.features.accounts import tasks as accounts_tasks
from waykeep.features.activity import routes as activity_routes
from waykeep.features.contacts import routes as contacts_routes
from waykeep.features.deliveries import routes as deliveries_routes
from waykeep.features.deliveries import tasks as deliveries_tasks
from waykeep.features.drivers import routes as drivers_routes
from waykeep.features.hazards import routes as hazards_routes
from waykeep.features.hazards import tasks as hazards_tasks
from waykeep.features.health import routes as health_routes
from waykeep.features.links import routes as links_routes
from waykeep.features.moderation import routes as moderation_routes
from waykeep.features.panic import routes as panic_routes
from waykeep.features.places import routes as places_routes
from waykeep.features.quiz import routes as quiz_routes
from waykeep.features.region_import import commands as region_import_commands
from waykeep.features.regions import routes as regions_routes
from waykeep.features.routing import routes as routing_routes
from waykeep.features.sharing import routes as sharing_routes
from waykeep.features.tours import routes as tours_routes
from waykeep.features.tracking import routes as tracking_routes
from waykeep.features.tracking import tasks as tracking_tasks
from waykeep.features.trips import routes as trips_routes
from waykeep.features.trips import tasks as trips_tasks
from waykeep.features.viewer import routes as viewer_routes

BLUEPRINTS = [
    account_deletion_routes.blueprint,
    accounts_routes.blueprint,
    activity_routes.blueprint,
    contacts_routes.blueprint,
    deliveries_routes.blueprint,
    drivers_routes.blueprint,
    hazards_routes.blueprint,
    health_routes.blueprint,
    links_routes.blueprint,
    moderation_routes.blueprint,
    panic_routes.blueprint,
    places_routes.blueprint,
    quiz_routes.blueprint,
    regions_routes.blueprint,
    routing_routes.blueprint,
    sharing_routes.blueprint,
    tours_routes.blueprint,
    tracking_routes.blueprint,
    trips_routes.blueprint,
    viewer_routes.blueprint,
]

PERIODIC_TASKS = [
    *accounts_tasks.PERIODIC_TASKS,
    *deliveries_tasks.PERIODIC_TASKS,
    *hazards_tasks.PERIODIC_TASKS,
    *tracking_tasks.PERIODIC_TASKS,
    *trips_tasks.PERIODIC_TASKS,
]

COMMAND_GROUPS = [accounts_commands.command_group, region_import_commands.command_group]
