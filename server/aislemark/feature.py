"""What a feature package contributes to the application."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import Task
from click import Command
from flask_smorest import Blueprint

from aislemark.outbox.handler import OutboxHandler
from aislemark.sync.collection import Collection


@dataclass(frozen=True)
class Feature:
    blueprints: Sequence[Blueprint] = ()
    collections: Sequence[Collection] = ()
    outbox_handlers: Sequence[OutboxHandler] = ()
    periodic_tasks: Sequence[tuple[Task[[], Any], timedelta]] = ()
    commands: Sequence[Command] = ()
