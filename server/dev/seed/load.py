"""Loads the demo organisation from the repository's dev/seed directory."""

from aislemark.extensions import db
from dev.seed.context import HISTORY_DAY_COUNT, SeedContext
from dev.seed.history import seed_history
from dev.seed.notifications import seed_plan_notifications
from dev.seed.organisation import seed_organisation
from dev.seed.plans import seed_plans
from dev.seed.stores import seed_stores
from dev.seed.templates import seed_templates
from dev.seed.tickets import seed_tickets
from dev.seed.users import seed_users


def load_seed(history_day_count: int = HISTORY_DAY_COUNT) -> SeedContext:
    """Add the missing demo records in one transaction, and keep the existing ones unchanged."""
    context = seed_organisation()
    context.history_day_count = history_day_count
    seed_users(context)
    seed_stores(context)
    seed_templates(context)
    seed_plans(context)
    seed_plan_notifications(context)
    seed_history(context)
    seed_tickets(context)
    db.session.commit()
    return context
