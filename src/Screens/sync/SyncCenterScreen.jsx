import RecordList from "../../Components/RecordList";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import EmptyState from "../../Components/states/EmptyState";
import QueryView from "../../Components/states/QueryView";
import { isConflicted, needsAttention } from "../../Domain/outboxOrder";
import {
    useOutboxEntries,
    useRequestSync,
    useRetryItem,
} from "../../Queries/sync";
import OutboxEntryCard from "./OutboxEntryCard";
import SyncStatusCard from "./SyncStatusCard";

const SyncCenterScreen = () => {
    const entriesQuery = useOutboxEntries();
    const requestSync = useRequestSync();
    const retryItem = useRetryItem();
    // A sync skips failed items, and a conflicted item would only conflict again.
    const retryableEntries = (entriesQuery.data ?? []).filter(
        ({ item, photos }) =>
            needsAttention(item, photos) && !isConflicted(item),
    );
    const retryAllAction = retryableEntries.length > 1 && {
        label: "Retry all",
        onPress: () =>
            Promise.all(retryableEntries.map(({ item }) => retryItem(item))),
    };
    return (
        <Screen
            title="Sync center"
            footer={
                <ScreenFooter
                    secondary={retryAllAction}
                    primary={{
                        label: "Sync now",
                        icon: "sync",
                        onPress: requestSync,
                    }}
                />
            }
        >
            <QueryView query={entriesQuery}>
                {entries => (
                    <RecordList
                        items={entries}
                        keyExtractor={entry => entry.item.id}
                        renderItem={entry => (
                            <OutboxEntryCard
                                key={entry.item.id}
                                entry={entry}
                            />
                        )}
                        header={<SyncStatusCard itemCount={entries.length} />}
                        emptyState={
                            <EmptyState
                                icon="check-all"
                                tone="success"
                                title="Everything is sent"
                                message="Work that you do without signal waits here until it reaches the server."
                            />
                        }
                        onRefresh={requestSync}
                    />
                )}
            </QueryView>
        </Screen>
    );
};

export default SyncCenterScreen;
