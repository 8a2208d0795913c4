import { Component } from "react";
import Screen from "../Screen";
import ScreenScroll from "../ScreenScroll";
import EmptyState from "./EmptyState";

/** Confines a rendering error to one screen, so that the rest of the app and the sync keep running. */
class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Screen title="Aislemark">
                <ScreenScroll>
                    <EmptyState
                        icon="alert-circle-outline"
                        tone="error"
                        title="This screen ran into a problem"
                        message="Your saved work is safe on this phone."
                        action={{
                            label: "Try again",
                            onPress: () => this.setState({ hasError: false }),
                        }}
                    />
                </ScreenScroll>
            </Screen>
        );
    }
}

export default ErrorBoundary;
