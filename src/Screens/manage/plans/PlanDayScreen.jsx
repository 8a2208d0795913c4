import { useState } from "react";
import FloatingButton from "../../../Components/FloatingButton";
import IconButton from "../../../Components/IconButton";
import Screen from "../../../Components/Screen";
import QueryView from "../../../Components/states/QueryView";
import { PLAN_RETENTION_DAY_COUNT } from "../../../Config/limits";
import {
    addCalendarDays,
    formatDate,
    getCalendarDate,
} from "../../../Domain/dates";
import { useTeamVisitDates, useTeamVisits } from "../../../Queries/plans";
import CalendarDatePicker from "../../common/CalendarDatePicker";
import { useCurrentTime } from "../../common/useCurrentTime";
import WeekStrip from "../../visits/WeekStrip";
import PlanDayList from "./PlanDayList";
import PlanPrerequisiteGate from "./PlanPrerequisiteGate";

const PlanDayScreen = ({ navigation, route }) => {
    const now = useCurrentTime();
    const today = getCalendarDate(now);
    const date = route.params?.date ?? today;
    const visitsQuery = useTeamVisits(date);
    const { data: visitDates } = useTeamVisitDates();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const setDate = newDate => navigation.setParams({ date: newDate });
    return (
        <Screen
            title="Beat plans"
            subtitle={formatDate(date, "MMMM yyyy")}
            actions={
                <>
                    <IconButton
                        icon="checkbox-multiple-marked-outline"
                        label="Select visits"
                        onPress={() => navigation.navigate("VisitSelection")}
                    />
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
                    markedDates={visitDates}
                    onChange={setDate}
                />
            }
        >
            <QueryView query={visitsQuery}>
                {visits => (
                    <PlanPrerequisiteGate isEnabled={visits.length === 0}>
                        <PlanDayList date={date} visits={visits} now={now} />
                        <FloatingButton
                            label="New plan"
                            onPress={() =>
                                navigation.navigate("PlanForm", {
                                    date: date < today ? today : date,
                                })
                            }
                        />
                    </PlanPrerequisiteGate>
                )}
            </QueryView>
            {isPickerOpen && (
                <CalendarDatePicker
                    value={date}
                    minimumDate={addCalendarDays(
                        today,
                        -PLAN_RETENTION_DAY_COUNT,
                    )}
                    onSelect={setDate}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
};

export default PlanDayScreen;
