import EmptyState from "./EmptyState";

const NoResultsState = ({ onClear }) => (
    <EmptyState
        icon="magnify"
        tone="neutral"
        title="No matches"
        message="Check the spelling, or search more widely."
        action={{ label: "Show all", onPress: onClear }}
    />
);

export default NoResultsState;
