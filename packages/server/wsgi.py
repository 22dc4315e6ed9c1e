"""Production entry point of the API and of the `flask` command."""

from waykeep.app import create_app
from waykeep.core.config import Settings
from waykeep.dependencies import create_production_dependencies

settings = Settings()
app = create_app(settings, create_production_dependencies(settings))
