import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE, palette, space } from "../Config/theme";
import { getErrorMessage } from "../Domain/errorMessages";
import Notice from "./Notice";
import ScreenScroll from "./ScreenScroll";
import { usePullToRefresh } from "./usePullToRefresh";

const ITEM_PADDING = space.md / 2;

const getItemId = item => item.id;

// Spaced by a gap instead of padding, so that children that render nothing take no height.
const ListHeader = ({ children }) => (
    <View style={styles.header}>
        {children}
        <View />
    </View>
);

const PagingFooter = ({ query }) => {
    if (query.isFetchNextPageError) {
        const action = { label: "Retry", onPress: query.fetchNextPage };
        return (
            <Notice
                tone="error"
                message={getErrorMessage(query.error)}
                action={action}
            />
        );
    }
    return (
        query.hasNextPage && (
            <ActivityIndicator
                aria-label="Loading more"
                color={palette.primary}
            />
        )
    );
};

/**
 * A virtualised list of cards. Rows are recycled, so `renderItem(item, index)` must keep no state.
 * `emptyState` replaces an empty list; `pagedQuery`, from `usePagedQuery`, loads more at the end.
 * `emptyState` remounts `header`, so a header with an input needs `ListEmptyComponent` instead.
 */
const RecordList = ({
    items,
    renderItem,
    header,
    emptyState,
    onRefresh,
    pagedQuery,
    ...listProps
}) => {
    const refreshControl = usePullToRefresh(onRefresh);
    if (items.length === 0 && !listProps.ListEmptyComponent) {
        return (
            <ScreenScroll onRefresh={onRefresh} clearsFloatingButton>
                {header}
                {emptyState}
            </ScreenScroll>
        );
    }
    const loadNextPage = () =>
        pagedQuery?.hasNextPage &&
        !pagedQuery.isFetchingNextPage &&
        pagedQuery.fetchNextPage();
    return (
        <FlashList
            data={items}
            keyExtractor={getItemId}
            renderItem={({ item, index }) => (
                <View style={styles.item}>{renderItem(item, index)}</View>
            )}
            ListHeaderComponent={
                header ? <ListHeader>{header}</ListHeader> : null
            }
            ListFooterComponent={
                pagedQuery ? (
                    <View style={styles.item}>
                        <PagingFooter query={pagedQuery} />
                    </View>
                ) : null
            }
            onEndReached={loadNextPage}
            // By default a row inserted at the top would appear above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
            {...listProps}
        />
    );
};

const styles = StyleSheet.create({
    content: {
        paddingTop: space.lg - ITEM_PADDING,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
    },
    header: {
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingTop: ITEM_PADDING,
        marginBottom: -ITEM_PADDING,
    },
    item: {
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: ITEM_PADDING,
    },
});

export default RecordList;
