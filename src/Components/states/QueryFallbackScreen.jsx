import Screen from "../Screen";
import QueryView from "./QueryView";

/** A whole screen with the loading, error or not-found state of a `query` that has no data. */
const QueryFallbackScreen = ({ title, query }) => (
    <Screen title={title}>
        <QueryView query={query} />
    </Screen>
);

export default QueryFallbackScreen;
