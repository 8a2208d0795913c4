import { memo } from "react";
import Screen from "../../../Components/Screen";
import QueryView from "../../../Components/states/QueryView";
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
        <Screen title="QC review">
            <QueryView query={query} />
        </Screen>
    );
};

export default memo(ReviewEditorLoader);
