import IconButton from "../../Components/IconButton";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";
import QueryView from "../../Components/states/QueryView";
import { joinDetails } from "../../Domain/text";
import { AUDIT_HISTORY_MODULES } from "../../Domain/visits/storeHistory";
import { findStoreVisit } from "../../Domain/visits/visitDetails";
import { useHasModule } from "../../Queries/session";
import { useStoreRecord } from "../../Queries/stores";
import { useRequestSync } from "../../Queries/sync";
import { useOwnVisits } from "../../Queries/visits";
import { useCurrentTime } from "../common/useCurrentTime";
import FailedCheckInsNotice from "../manage/stores/FailedCheckInsNotice";
import StoreTicketsCard from "../tickets/StoreTicketsCard";
import StoreScoreTrendCard from "../insights/StoreScoreTrendCard";
import RecentAuditsCard from "./RecentAuditsCard";
import StoreLocationCard from "./StoreLocationCard";
import StoreVisitCard from "./StoreVisitCard";
import { useVisitAction } from "./useVisitAction";

const VisitFooter = ({ visit, now }) => {
    const { step, button, hint } = useVisitAction(visit, now);
    return step === "checkIn" ? (
        <ScreenFooter
            primary={button}
            secondary={{ label: "Start audit", disabled: true }}
            hint="Check in at the store to start the audit."
        />
    ) : (
        <ScreenFooter primary={button} hint={hint} />
    );
};

const StoreDetailScreen = ({ navigation, route }) => {
    const { storeId, visitId } = route.params;
    const storeQuery = useStoreRecord(storeId);
    const { data: visits } = useOwnVisits();
    const now = useCurrentTime();
    const requestSync = useRequestSync();
    const hasVisitsModule = useHasModule("visits");
    const canReadTickets = useHasModule("tickets");
    const canReadAudits = useHasModule(...AUDIT_HISTORY_MODULES);
    const canEditStores = useHasModule("stores");
    const visit = visits && findStoreVisit(visits, route.params, now);
    const openStoreForm = () => navigation.navigate("StoreForm", { storeId });

    return (
        <Screen
            title={storeQuery.data?.name ?? "Store"}
            subtitle={joinDetails(
                storeQuery.data?.code,
                storeQuery.data?.region,
            )}
            actions={
                canEditStores &&
                storeQuery.data && (
                    <IconButton
                        icon="pencil-outline"
                        label="Edit store"
                        onPress={openStoreForm}
                    />
                )
            }
            footer={visit && <VisitFooter visit={visit} now={now} />}
        >
            <QueryView query={storeQuery}>
                {store => (
                    <ScreenScroll onRefresh={requestSync}>
                        {!store.active && (
                            <Notice
                                tone="warning"
                                message="This store has been deactivated."
                            />
                        )}
                        {hasVisitsModule && visits && !visit && (
                            <Notice
                                message={
                                    visitId
                                        ? "This visit isn't on your plan. It may have been cancelled or given to someone else."
                                        : "You have no visit here today."
                                }
                            />
                        )}
                        {canEditStores && (
                            <FailedCheckInsNotice
                                store={store}
                                onReview={openStoreForm}
                            />
                        )}
                        <StoreLocationCard store={store} />
                        {visit && <StoreVisitCard visit={visit} now={now} />}
                        {canReadAudits && (
                            <StoreScoreTrendCard storeId={storeId} />
                        )}
                        {canReadAudits && (
                            <RecentAuditsCard storeId={storeId} />
                        )}
                        {canReadTickets && (
                            <StoreTicketsCard storeId={storeId} />
                        )}
                    </ScreenScroll>
                )}
            </QueryView>
        </Screen>
    );
};

export default StoreDetailScreen;
