import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../Components/Card";
import SearchField from "../../../Components/forms/SearchField";
import RecordList from "../../../Components/RecordList";
import EmptyState from "../../../Components/states/EmptyState";
import NoResultsState from "../../../Components/states/NoResultsState";
import { useSearchResults } from "../../../Components/useSearchResults";
import { space } from "../../../Config/theme";
import { groupBy, sortByName } from "../../../Domain/arrays";
import { formatLongDate, getCalendarDate } from "../../../Domain/dates";
import { summariseProgress } from "../../../Domain/plans/planProgress";
import { useAssignees } from "../../../Queries/plans";
import { useRequestSync } from "../../../Queries/sync";
import RefusedEditList from "../common/RefusedEditList";
import AssigneeDayCard from "./AssigneeDayCard";
import { getRecordName } from "./planDisplay";
import ProgressSummary from "./ProgressSummary";

const MAX_ROW_COUNT_WITHOUT_SEARCH = 7;

const getRowText = row => row.name;

/** Lists the auditors who have `visits`, then the other `availableUsers`. */
const buildRows = (visits, availableUsers = []) => {
    const visitsByAssigneeId = groupBy(visits, visit => visit.assigneeId);
    return [
        ...sortByName(
            [...visitsByAssigneeId].map(([id, planVisits]) => ({
                id,
                name: getRecordName(planVisits[0].assignee),
                visits: planVisits,
            })),
        ),
        ...availableUsers
            .filter(({ id }) => !visitsByAssigneeId.has(id))
            .map(({ id, name }) => ({ id, name, visits: [] })),
    ];
};

const PlanDayList = ({ date, visits, now }) => {
    const requestSync = useRequestSync();
    const { data: assignees } = useAssignees();
    const [searchText, setSearchText] = useState("");
    const isPast = date < getCalendarDate(now);
    const rows = useMemo(
        () => buildRows(visits, isPast ? [] : assignees),
        [visits, isPast, assignees],
    );
    const matchingRows = useSearchResults(rows, getRowText, searchText);
    return (
        <RecordList
            items={matchingRows}
            renderItem={row => (
                <AssigneeDayCard assignee={row} date={date} now={now} />
            )}
            onRefresh={requestSync}
            header={
                <View style={styles.header}>
                    <RefusedEditList
                        entities={["beatPlan", "visitSelection"]}
                    />
                    <Card>
                        {visits.length > 0 ? (
                            <ProgressSummary
                                title={formatLongDate(date)}
                                progress={summariseProgress(visits, now)}
                            />
                        ) : (
                            <EmptyState
                                icon="calendar-blank-outline"
                                title={`No visits on ${formatLongDate(date)}`}
                                message={
                                    isPast
                                        ? "Choose another day, or start a new plan."
                                        : "Choose an auditor below to plan their visits."
                                }
                            />
                        )}
                    </Card>
                    {(rows.length > MAX_ROW_COUNT_WITHOUT_SEARCH ||
                        searchText !== "") && (
                        <SearchField
                            label="Search auditors"
                            value={searchText}
                            onChange={setSearchText}
                        />
                    )}
                </View>
            }
            ListEmptyComponent={
                searchText === "" ? null : (
                    <NoResultsState onClear={() => setSearchText("")} />
                )
            }
        />
    );
};

const styles = StyleSheet.create({ header: { gap: space.md } });

export default PlanDayList;
