from celery import shared_task
from sqlalchemy import and_, select, update

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.sync.revisions import begin_write
from aislemark.visits.models import UNFINISHED_STATUSES, Visit, VisitStatus


@shared_task
def mark_missed_visits() -> None:
    """Mark each visit whose date has ended without an audit, in one transaction per organisation.

    No phone is signalled: the app derives the same status from `ends_at`.
    """
    is_missed = and_(
        Visit.status.in_(UNFINISHED_STATUSES),
        Visit.ends_at <= get_current_time(),
        Visit.cancelled_at.is_(None),
    )
    organisation_ids = db.session.scalars(select(Visit.organisation_id).where(is_missed).distinct())
    for organisation_id in organisation_ids.all():
        write = begin_write(organisation_id)
        db.session.execute(
            update(Visit)
            .where(Visit.organisation_id == organisation_id, is_missed)
            .values(status=VisitStatus.MISSED, **write.stamp)
        )
        db.session.commit()
