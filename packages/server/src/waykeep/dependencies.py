"""The external boundaries that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from waykeep.core.clock import Clock, SystemClock
from waykeep.core.config import Settings
from waykeep.core.realtime import EventPublisher, RedisEventPublisher
from waykeep.core.task_queue import CeleryTaskDispatcher, TaskDispatcher
from waykeep.gateways.email import EmailGateway, SmtpEmailGateway
from waykeep.gateways.push import PushGateway
from waykeep.gateways.routing import RoutingService
from waykeep.gateways.smpp import SmppSmsGateway
from waykeep.gateways.sms import SmsGateway
from waykeep.gateways.valhalla import ValhallaRoutingService


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    event_publisher: EventPublisher
    task_dispatcher: TaskDispatcher
    email_gateway: EmailGateway
    # A channel without a gateway is reported as unavailable.
    sms_gateway: SmsGateway | None
    push_gateway: PushGateway | None
    routing_service: RoutingService


def create_production_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        event_publisher=RedisEventPublisher(settings),
        task_dispatcher=CeleryTaskDispatcher(),
        email_gateway=SmtpEmailGateway(settings),
        sms_gateway=SmppSmsGateway(settings) if settings.smpp_host else None,
        push_gateway=None,
        routing_service=ValhallaRoutingService(settings),
    )


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
