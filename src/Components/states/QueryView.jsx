import ScreenScroll from "../ScreenScroll";
import ErrorState from "./ErrorState";
import NotFoundState from "./NotFoundState";
import Skeleton from "./Skeleton";

const QueryFallback = ({ query }) => {
    if (query.error) {
        return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return query.data === null ? <NotFoundState /> : <Skeleton />;
};

/** A screen body: `children(data)`, or the loading, error, offline or not-found state of `query`. */
const QueryView = ({ query, children }) =>
    query.data === undefined || query.data === null ? (
        <ScreenScroll clearsFloatingButton>
            <QueryFallback query={query} />
        </ScreenScroll>
    ) : (
        children(query.data)
    );

export default QueryView;
