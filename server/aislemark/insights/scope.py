"""The records that one Insights request covers."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from aislemark.audit_history.filters import (
    INCLUSION_CONDITIONS,
    Inclusion,
    build_region_conditions,
    build_template_conditions,
)
from aislemark.audit_history.periods import Period, PeriodPreset, resolve_period, resolve_preset
from aislemark.audits.models import Audit
from aislemark.filters import Condition
from aislemark.organisations.service import read_time_zone
from aislemark.visits.models import Visit

DEFAULT_PRESET = PeriodPreset.LAST_8_WEEKS


@dataclass(frozen=True)
class InsightScope:
    organisation_id: UUID
    period: Period
    filters: Mapping[str, Any]

    def build_conditions(self, model: type[Audit] | type[Visit]) -> list[Condition]:
        """Restrict `model` to the organisation, the region and the template family."""
        return [
            model.organisation_id == self.organisation_id,
            *build_region_conditions(model.store_id, self.organisation_id, self.filters),
            *build_template_conditions(model.template_id, self.organisation_id, self.filters),
        ]

    @property
    def audit_conditions(self) -> list[Condition]:
        return [*self.build_conditions(Audit), self.period.build_condition(Audit.submitted_at)]

    @property
    def counted_audit_conditions(self) -> list[Condition]:
        return [*self.audit_conditions, INCLUSION_CONDITIONS[Inclusion.COUNTED]]


def load_scope(organisation_id: UUID, filters: Mapping[str, Any]) -> InsightScope:
    time_zone = read_time_zone(organisation_id)
    period = resolve_period(filters, time_zone) or resolve_preset(DEFAULT_PRESET, time_zone)
    return InsightScope(organisation_id, period, filters)
