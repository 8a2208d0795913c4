import { useState } from "react";
import IconButton from "../../Components/IconButton";
import Screen from "../../Components/Screen";
import EmptyState from "../../Components/states/EmptyState";
import QueryView from "../../Components/states/QueryView";
import { PLAN_RETENTION_DAY_COUNT } from "../../Config/limits";
import {
    addCalendarDays,
    formatDate,
    formatLongDate,
    formatRelativeDate,
} from "../../Domain/dates";
import { findNextPlanDate, getPlanToday } from "../../Domain/visits/planDates";
import { useOwnVisits } from "../../Queries/visits";
import CalendarDatePicker from "../common/CalendarDatePicker";
import FirstSyncGate from "../common/FirstSyncGate";
import { useCurrentTime } from "../common/useCurrentTime";
import PlanVisits from "./PlanVisits";
import WeekStrip from "./WeekStrip";

const BeatPlanScreen = ({ navigation, route }) => {
    const visitsQuery = useOwnVisits();
    const now = useCurrentTime();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const visits = visitsQuery.data ?? [];
    const today = getPlanToday(visits, now);
    const date = route.params?.date ?? today;
    const nextPlanDate = date >= today && findNextPlanDate(visits, date);
    // Today is selected by having no date, so that the screen follows midnight.
    const selectDate = value =>
        navigation.setParams({ date: value === today ? undefined : value });

    const oldestDate = addCalendarDays(today, -PLAN_RETENTION_DAY_COUNT);

    // An alert or a link can open a date that the picker does not offer.
    const emptyState =
        date < oldestDate ? (
            <EmptyState
                icon="history"
                title="This plan is no longer on your phone"
                message={`Plans are kept here for ${PLAN_RETENTION_DAY_COUNT} days after their date.`}
            />
        ) : (
            <EmptyState
                icon="calendar-blank-outline"
                title={
                    date === today
                        ? "No visits planned today"
                        : `No visits planned for ${formatLongDate(date)}`
                }
                message="Visits appear here when your manager plans them."
                action={
                    nextPlanDate && {
                        label: `Next visits: ${formatRelativeDate(nextPlanDate, now)}`,
                        onPress: () => selectDate(nextPlanDate),
                    }
                }
            />
        );

    return (
        <Screen
            title="Beat plan"
            subtitle={formatDate(date, "MMMM yyyy")}
            actions={
                <>
                    {date !== today && (
                        <IconButton
                            icon="calendar-today-outline"
                            label="Go to today"
                            onPress={() => selectDate(today)}
                        />
                    )}
                    <IconButton
                        icon="calendar-month-outline"
                        label="Choose a date"
                        onPress={() => setIsPickerOpen(true)}
                    />
                </>
            }
            headerContent={
                <WeekStrip
                    today={today}
                    value={date}
                    markedDates={visits.map(visit => visit.date)}
                    onChange={selectDate}
                />
            }
        >
            <FirstSyncGate>
                <QueryView query={visitsQuery}>
                    {() => (
                        <PlanVisits
                            visits={visits.filter(visit => visit.date === date)}
                            now={now}
                            emptyState={emptyState}
                        />
                    )}
                </QueryView>
            </FirstSyncGate>
            {isPickerOpen && (
                <CalendarDatePicker
                    value={date}
                    minimumDate={oldestDate}
                    onSelect={selectDate}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
};

export default BeatPlanScreen;
