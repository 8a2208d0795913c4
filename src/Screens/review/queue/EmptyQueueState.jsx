import EmptyState from "../../../Components/states/EmptyState";

const EmptyQueueState = () => (
    <EmptyState
        icon="check-all"
        tone="success"
        title="Nothing to review"
        message="Audits appear here as soon as they're submitted."
    />
);

export default EmptyQueueState;
