import { isConnectionError } from "../../Domain/AppError";
import { getErrorMessage } from "../../Domain/errorMessages";
import EmptyState from "./EmptyState";
import NotFoundState from "./NotFoundState";
import NotPermittedState from "./NotPermittedState";

const ErrorState = ({ error, onRetry }) => {
    const action = { label: "Retry", icon: "refresh", onPress: onRetry };
    if (error.code === "forbidden") {
        return <NotPermittedState />;
    }
    if (error.code === "not_found") {
        return <NotFoundState />;
    }
    if (isConnectionError(error)) {
        return (
            <EmptyState
                icon="cloud-off-outline"
                tone="neutral"
                title="You're offline"
                message="This isn't saved on your phone. Connect to load it."
                action={action}
            />
        );
    }
    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title="Couldn't load this"
            message={getErrorMessage(error)}
            action={action}
        />
    );
};

export default ErrorState;
