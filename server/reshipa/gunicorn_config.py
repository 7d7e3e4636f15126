"""gunicorn settings: `gunicorn --config python:reshipa.gunicorn_config`."""

import os

from reshipa.config import load_config

HTTP_THREAD_COUNT = 32

wsgi_app = "reshipa.wsgi:app"
worker_class = "gthread"
threads = load_config(os.environ).max_socket_count + HTTP_THREAD_COUNT
worker_connections = threads + 1000

accesslog = "-"
# The default format holds the query string and the referrer, which can carry sign-in codes.
access_log_format = '%(t)s %(h)s "%(m)s %(U)s" %(s)s %(B)s %(M)sms'
