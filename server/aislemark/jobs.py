"""Creates the Celery application that runs the features' tasks."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from aislemark.features import FEATURES


def create_celery(app: Flask) -> Celery:
    """Return a Celery application for `app`. Without `REDIS_URL`, tasks run eagerly."""

    class AppContextTask(Task[..., Any]):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    redis_url = app.config["REDIS_URL"]
    celery: Celery[Any] = Celery(app.name, task_cls=AppContextTask, broker=redis_url or "memory://")
    celery.conf.update(
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval}
            for feature in FEATURES
            for task, interval in feature.periodic_tasks
        },
        # `socket_timeout` must exceed the one second for which a worker blocks on its queue.
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": 2,
            "socket_timeout": 2,
        },
        include=["aislemark.mail.service"],
        task_always_eager=redis_url is None,
        task_ignore_result=True,
    )
    celery.set_default()
    return celery
