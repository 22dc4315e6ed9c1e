"""Gunicorn settings, which it reads from the working directory."""

import gc
import sys

from gunicorn.config import Config
from gunicorn.glogging import Logger

from waykeep.core.logs import create_log_formatter


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(create_log_formatter())


def post_worker_init(_worker: object) -> None:
    # A full garbage collection would scan the loaded app, and pause every request meanwhile.
    gc.freeze()
    # While a routing thread runs Python, the event loop waits this long after each of its I/O
    # calls. The default is 5 ms.
    sys.setswitchinterval(0.0005)


# Leave `accesslog` unset: it would write link tokens and coordinates. The app logs requests.
logger_class = JsonLogger
worker_class = "gevent"
# Each open app holds one WebSocket.
worker_connections = 4000
# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
# Open WebSockets never finish, so a shutdown always takes this long.
graceful_timeout = 10
# Its default path is the same for every instance on a machine.
control_socket_disable = True
