"""Production API entry point: `gunicorn --config python:reshipa.gunicorn_config`."""

import logging
import os

from reshipa.app import create_app
from reshipa.config import load_config
from reshipa.media_store import DirectoryMediaStore
from reshipa.reader.ocr_reader import OcrReader

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")

config = load_config(os.environ)
app = create_app(config, DirectoryMediaStore(config.media_directory), OcrReader())
