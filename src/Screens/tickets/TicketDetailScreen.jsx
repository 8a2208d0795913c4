import { useState } from "react";
import IconButton from "../../Components/IconButton";
import ActionSheet from "../../Components/overlays/ActionSheet";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";
import { formatTicketName } from "../../Domain/tickets/display";
import { useStoreRecord } from "../../Queries/stores";
import { useRecordSyncState, useRequestSync } from "../../Queries/sync";
import { useRefusedTicketItems } from "../../Queries/tickets";
import { useUsers } from "../../Queries/users";
import SyncStateNotice from "../sync/SyncStateNotice";
import AssigneeSheet from "./AssigneeSheet";
import RefusedChangeCard from "./RefusedChangeCard";
import { groupRefusedItems } from "./refusedItems";
import TicketLoader from "./TicketLoader";
import TicketDetailsCard from "./TicketDetailsCard";
import TicketTimelineCard from "./TicketTimelineCard";
import { useTicketActions } from "./useTicketActions";

const TicketDetail = ({ ticket, getUserName }) => {
    const [openSheetName, setOpenSheetName] = useState(null);
    const { data: store } = useStoreRecord(ticket.storeId);
    const { data: refusedItems } = useRefusedTicketItems(ticket.id);
    const { data: syncState } = useRecordSyncState(ticket.id);
    const requestSync = useRequestSync();
    const { take, start, resolve, close, reopen, comment, ...otherActions } =
        useTicketActions(ticket, () => setOpenSheetName("assignee"));
    // Starting an unassigned ticket leaves it without an assignee, so Assign takes precedence.
    const pendingAssignment = !ticket.assigneeId && otherActions.assign;
    const nextTransition = take ?? start ?? resolve ?? close;
    // Reopen takes the footer's second button, so Comment moves to the menu.
    const menuActions = [
        ...(reopen ? [comment] : []),
        ...(pendingAssignment ? [nextTransition] : []),
        ...Object.values(otherActions),
    ].filter(action => action !== pendingAssignment);
    const closeSheet = () => setOpenSheetName(null);

    return (
        <Screen
            title={formatTicketName(ticket)}
            subtitle={store?.name}
            actions={
                menuActions.length > 0 && (
                    <IconButton
                        icon="dots-vertical"
                        label="More actions"
                        onPress={() => setOpenSheetName("menu")}
                    />
                )
            }
            footer={
                <ScreenFooter
                    secondary={reopen ?? comment}
                    primary={pendingAssignment || nextTransition}
                />
            }
        >
            <ScreenScroll onRefresh={requestSync}>
                {/* A failed photo or dependency blocks an item that the server has not refused. */}
                {syncState === "failed" && refusedItems?.length === 0 && (
                    <SyncStateNotice syncState={syncState} />
                )}
                {groupRefusedItems(refusedItems ?? []).map(
                    ({ item, mergedItems }) => (
                        <RefusedChangeCard
                            key={item.id}
                            item={item}
                            mergedItems={mergedItems}
                            ticket={ticket}
                            getUserName={getUserName}
                        />
                    ),
                )}
                <TicketDetailsCard
                    ticket={ticket}
                    store={store}
                    getUserName={getUserName}
                    onChooseAssignee={otherActions.assign?.onPress}
                />
                <TicketTimelineCard
                    events={ticket.events}
                    getUserName={getUserName}
                />
            </ScreenScroll>
            {openSheetName === "menu" && (
                <ActionSheet
                    title={formatTicketName(ticket)}
                    actions={menuActions}
                    onClose={closeSheet}
                />
            )}
            {openSheetName === "assignee" && (
                <AssigneeSheet tickets={[ticket]} onClose={closeSheet} />
            )}
        </Screen>
    );
};

const TicketDetailScreen = ({ route }) => {
    const { data: users } = useUsers();
    const getUserName = userId =>
        users?.find(user => user.id === userId)?.name ?? "Someone";
    return (
        <TicketLoader ticketId={route.params.ticketId}>
            {ticket => (
                <TicketDetail ticket={ticket} getUserName={getUserName} />
            )}
        </TicketLoader>
    );
};

export default TicketDetailScreen;
