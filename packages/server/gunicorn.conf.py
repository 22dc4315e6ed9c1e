"""Gunicorn settings, which it reads from the working directory."""

worker_class = "gevent"
# Each open app holds one WebSocket.
worker_connections = 4000
