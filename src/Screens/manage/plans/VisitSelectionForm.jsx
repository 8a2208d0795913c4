import { useMemo, useState } from "react";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import {
    findSelectableVisits,
    sortVisitsBySchedule,
} from "../../../Domain/plans/visitSelection";
import { formatCount, formatNumber } from "../../../Domain/text";
import { useRequestSync } from "../../../Queries/sync";
import RefusedEditNotice from "../common/RefusedEditNotice";
import SelectableVisitCard from "./SelectableVisitCard";
import SelectAllBar from "./SelectAllBar";
import SelectionFooter from "./SelectionFooter";
import { useSelection } from "./useSelection";
import VisitFilterBar from "./VisitFilterBar";

/** With `initialFilters`, their planned visits start selected. */
const VisitSelectionForm = ({ edit, view, initialFilters }) => {
    const requestSync = useRequestSync();
    const initialFilterNames = Object.keys(initialFilters);
    const isPreselected = initialFilterNames.length > 0;
    // Constant, so that an update of the time does not filter and sort every visit again.
    const [now] = useState(Date.now);
    const [filters, setFilters] = useState(
        isPreselected ? { status: "planned", ...initialFilters } : {},
    );
    const visits = useMemo(
        () =>
            sortVisitsBySchedule(
                view,
                findSelectableVisits(view, filters, now),
            ),
        [view, filters, now],
    );
    const selection = useSelection(
        visits,
        isPreselected ? visits.map(visit => visit.id) : edit.values.visitIds,
    );
    // A visit that the filters hide is never changed.
    const selectedVisits = useMemo(
        () => visits.filter(({ id }) => selection.selectedIds.has(id)),
        [visits, selection.selectedIds],
    );
    const isFiltered = Object.values(filters).some(Boolean);

    return (
        <Screen
            title="Select visits"
            subtitle="Cancel, reassign or copy them"
            footer={
                visits.length > 0 && (
                    <SelectionFooter
                        edit={edit}
                        view={view}
                        visits={selectedVisits}
                    />
                )
            }
        >
            <VisitFilterBar
                filters={filters}
                leadingNames={initialFilterNames}
                onChange={setFilters}
            />
            {visits.length > 0 && (
                <SelectAllBar
                    label={
                        selectedVisits.length > 0
                            ? `${formatNumber(selectedVisits.length)} of ${formatNumber(visits.length)} selected`
                            : formatCount(visits.length, "visit")
                    }
                    selection={selection}
                />
            )}
            <RecordList
                items={visits}
                renderItem={visit => (
                    <SelectableVisitCard
                        visit={visit}
                        view={view}
                        now={now}
                        isSelected={selection.selectedIds.has(visit.id)}
                        onPress={() => selection.toggleItem(visit)}
                    />
                )}
                header={edit.refusedItem && <RefusedEditNotice edit={edit} />}
                onRefresh={requestSync}
                emptyState={
                    <EmptyState
                        icon="calendar-search-outline"
                        title={
                            isFiltered
                                ? "No matching visits"
                                : "No planned or missed visits"
                        }
                        message="Visits that have started or been audited can't be changed."
                        action={
                            isFiltered && {
                                label: "Show all",
                                onPress: () => setFilters({}),
                            }
                        }
                    />
                }
            />
        </Screen>
    );
};

export default VisitSelectionForm;
