"""Production entry point of the API and of the `flask` command."""

from waykeep.app import create_app
from waykeep.core.config import Settings, load_settings
from waykeep.core.logs import configure_logging
from waykeep.dependencies import create_production_dependencies

settings = load_settings(Settings)
configure_logging()
app = create_app(settings, create_production_dependencies(settings))
