import EmptyState from "./EmptyState";

const NotFoundState = () => (
    <EmptyState
        icon="file-question-outline"
        tone="neutral"
        title="No longer available"
        message="It may have been removed or given to someone else."
    />
);

export default NotFoundState;
