import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../Components/Card";
import IconButton from "../../../Components/IconButton";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { space } from "../../../Config/theme";
import { formatLongDate, getCalendarDate } from "../../../Domain/dates";
import { summariseProgress } from "../../../Domain/plans/planProgress";
import { getVisitStatus } from "../../../Domain/visits/visitStatus";
import { useBeatPlan } from "../../../Queries/plans";
import { useRequestSync } from "../../../Queries/sync";
import { useCurrentTime } from "../../common/useCurrentTime";
import StopMarker from "../../visits/StopMarker";
import RefusedEditList from "../common/RefusedEditList";
import PlanActionSheet from "./PlanActionSheet";
import { getRecordName } from "./planDisplay";
import ProgressSummary from "./ProgressSummary";
import TeamVisitCard from "./TeamVisitCard";

const PlanVisitList = ({ visits, now }) => {
    const requestSync = useRequestSync();
    return (
        <RecordList
            items={visits}
            renderItem={(visit, index) => (
                <TeamVisitCard
                    visit={visit}
                    now={now}
                    leading={
                        <StopMarker
                            stopNumber={index + 1}
                            status={getVisitStatus(visit, now)}
                        />
                    }
                    subtitle={getRecordName(visit.template)}
                />
            )}
            onRefresh={requestSync}
            header={
                <View style={styles.header}>
                    <RefusedEditList
                        entities={["beatPlan", "visitSelection"]}
                    />
                    {visits.length > 0 && (
                        <Card>
                            <ProgressSummary
                                title="Progress"
                                progress={summariseProgress(visits, now)}
                            />
                        </Card>
                    )}
                </View>
            }
            emptyState={
                <EmptyState
                    icon="calendar-blank-outline"
                    title="No visits left on this plan"
                    message="They were cancelled or given to someone else."
                />
            }
        />
    );
};

const PlanDetailScreen = ({ navigation, route }) => {
    const { planId } = route.params;
    const now = useCurrentTime();
    const planQuery = useBeatPlan(planId);
    const plan = planQuery.data;
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    return (
        <Screen
            title={plan?.assignee?.name ?? "Beat plan"}
            subtitle={plan && formatLongDate(plan.date)}
            actions={
                plan?.visits.length > 0 && (
                    <IconButton
                        icon="dots-vertical"
                        label="Plan actions"
                        onPress={() => setIsMenuOpen(true)}
                    />
                )
            }
            footer={
                plan?.date >= getCalendarDate(now) && (
                    <ScreenFooter
                        primary={{
                            label: "Edit plan",
                            icon: "pencil-outline",
                            onPress: () =>
                                navigation.navigate("PlanForm", { planId }),
                        }}
                    />
                )
            }
        >
            <QueryView query={planQuery}>
                {({ visits }) => <PlanVisitList visits={visits} now={now} />}
            </QueryView>
            {isMenuOpen && plan && (
                <PlanActionSheet
                    plan={plan}
                    now={now}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({ header: { gap: space.md } });

export default PlanDetailScreen;
