"""Entry point of the Celery worker that the integration tests start."""

import json
import os

from aislemark.app import create_app

celery = create_app(json.loads(os.environ["TEST_WORKER_CONFIG"])).extensions["celery"]
celery.conf.broker_transport_options["global_keyprefix"] = os.environ["TEST_REDIS_KEY_PREFIX"]
