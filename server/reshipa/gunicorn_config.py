"""gunicorn settings: `gunicorn --config python:reshipa.gunicorn_config`."""

import os

from reshipa.config import load_config

HTTP_THREAD_COUNT = 32

wsgi_app = "reshipa.wsgi:app"
worker_class = "gthread"
threads = load_config(os.environ).max_socket_count + HTTP_THREAD_COUNT
worker_connections = threads + 1000
# Longer than a proxy's usual 60 s, so that it never reuses a connection that is closing.
keepalive = 75
# The socket's default path needs a home directory, and two instances would share it.
control_socket_disable = True

accesslog = "-"
# The default format holds the query string and the referrer, which can carry sign-in codes.
access_log_format = '%(t)s %(h)s "%(m)s %(U)s" %(s)s %(B)s %(M)sms'
