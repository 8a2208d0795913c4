"""Entry point of `celery --app aislemark.worker worker` and `... beat`."""

from aislemark.app import create_app

celery = create_app().extensions["celery"]
