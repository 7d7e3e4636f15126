"""Production Celery entry point: `celery --app reshipa.worker worker`, or `beat`."""

import os

from reshipa.app import create_base_app
from reshipa.config import load_config
from reshipa.media_store import DirectoryMediaStore

config = load_config(os.environ)
flask_app = create_base_app(config, DirectoryMediaStore(config.media_directory))
celery = flask_app.extensions["celery"]
