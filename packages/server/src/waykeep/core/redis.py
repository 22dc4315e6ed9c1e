"""Options for every Redis connection that a request can wait on."""

# Without timeouts, a frozen Redis server blocks requests indefinitely.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}
