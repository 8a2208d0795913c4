from datetime import datetime, timedelta

from aislemark.clock import get_current_time
from tests.support.factories import StoreFactory, TicketFactory, UserFactory


def create_resolved_ticket(duration_hours, resolved_at="2026-02-10T00:00:00Z", **values):
    resolution_time = datetime.fromisoformat(resolved_at)
    return TicketFactory(
        created_at=resolution_time - timedelta(hours=duration_hours),
        resolved_at=resolution_time,
        **{"status": "resolved", **values},
    )


def test_backlog_counts_unresolved_tickets_of_any_age(get_insight):
    last_year = get_current_time() - timedelta(days=365)
    TicketFactory.create_batch(2)
    TicketFactory(created_at=last_year, assignee_id=UserFactory().id)
    TicketFactory(status="in_progress", assignee_id=UserFactory().id)
    TicketFactory(created_at=last_year, archived_at=get_current_time())
    create_resolved_ticket(500)

    assert get_insight("summary")["ticketBacklog"] == {
        "openCount": 3,
        "inProgressCount": 1,
        "unassignedCount": 2,
        "overdueCount": 1,
    }


def test_backlog_follows_the_region(get_insight):
    TicketFactory(store=StoreFactory(region="North"))
    TicketFactory(store=StoreFactory(region="South"))

    assert get_insight("summary", region="North")["ticketBacklog"]["openCount"] == 1


def test_resolution_time_is_the_median_of_tickets_resolved_in_the_period(get_insight):
    create_resolved_ticket(1, "2026-02-01T00:00:00Z", priority="high")
    create_resolved_ticket(4, "2026-02-28T23:59:59Z", priority="high", status="closed")
    create_resolved_ticket(100, priority="low")
    create_resolved_ticket(900, "2026-03-01T00:00:00Z")
    create_resolved_ticket(900, archived_at=get_current_time())
    TicketFactory(status="in_progress")

    assert get_insight("summary", period="last_month")["resolutionTimes"] == [
        {"priority": None, "ticketCount": 3, "medianSeconds": 4 * 3600},
        {"priority": "high", "ticketCount": 2, "medianSeconds": 2.5 * 3600},
        {"priority": "low", "ticketCount": 1, "medianSeconds": 100 * 3600},
    ]
