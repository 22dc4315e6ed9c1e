"""Development entry point of the API, the worker, beat and the `flask` command."""

from dataclasses import replace

from flask import request

from dev.fakes.clock import OffsetClock
from dev.fakes.gateways import FakePushGateway, FakeSmsGateway
from dev.inbox import forward_to_inbox
from dev.settings import DevSettings
from waykeep.app import create_app
from waykeep.dependencies import create_production_dependencies

settings = DevSettings()
clock = OffsetClock(settings.data_directory)
dependencies = replace(
    create_production_dependencies(settings),
    clock=clock,
    sms_gateway=FakeSmsGateway(on_send=forward_to_inbox),
    push_gateway=FakePushGateway(on_send=forward_to_inbox),
)
app = create_app(settings, dependencies)
celery = app.extensions["celery"]


@app.put("/dev/clock")
@app.doc(hide=True)
def set_clock_offset() -> tuple[str, int]:
    """Lets end-to-end tests pass a deadline without waiting for it."""
    clock.set_offset(float(request.get_json()["offsetSeconds"]))
    return "", 204
