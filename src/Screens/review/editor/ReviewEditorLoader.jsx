import { memo } from "react";
import QueryFallbackScreen from "../../../Components/states/QueryFallbackScreen";
import { useReviewEditor } from "../../../Queries/reviews";
import ReviewEditor from "./ReviewEditor";

/** Mounted only while the review is open, so an editor never outlives its draft. */
const ReviewEditorLoader = ({ entry, onRequestReason }) => {
    const query = useReviewEditor(entry.audit);
    return query.data ? (
        <ReviewEditor
            editor={query.data}
            entry={entry}
            onRequestReason={onRequestReason}
        />
    ) : (
        <QueryFallbackScreen title="QC review" query={query} />
    );
};

export default memo(ReviewEditorLoader);
