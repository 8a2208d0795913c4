import EmptyState from "./EmptyState";

const NotPermittedState = () => (
    <EmptyState
        icon="lock-outline"
        tone="neutral"
        title="Not available for your role"
        message="Ask your admin if you need access."
    />
);

export default NotPermittedState;
