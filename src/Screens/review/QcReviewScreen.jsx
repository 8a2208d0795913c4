import { useState } from "react";
import PromptSheet from "../../Components/overlays/PromptSheet";
import Screen from "../../Components/Screen";
import QueryView from "../../Components/states/QueryView";
import { useReviewState } from "../../Queries/reviews";
import FirstSyncGate from "../common/FirstSyncGate";
import ClosedReviewState from "./ClosedReviewState";
import ReviewEditorLoader from "./editor/ReviewEditorLoader";
import SupersededReview from "./SupersededReview";

const ReviewContent = ({ auditId, onRequestReason }) => {
    const query = useReviewState(auditId);
    if (query.data?.state === "open") {
        return (
            <ReviewEditorLoader
                key={auditId}
                entry={query.data.entry}
                onRequestReason={onRequestReason}
            />
        );
    }
    if (query.data?.state === "superseded") {
        return <SupersededReview draft={query.data.draft} />;
    }
    return (
        <Screen title="QC review">
            <FirstSyncGate>
                <QueryView query={query}>
                    {() => <ClosedReviewState auditId={auditId} />}
                </QueryView>
            </FirstSyncGate>
        </Screen>
    );
};

/** Owns the reason sheet, so that a reason being typed survives another reviewer's Finish. */
const QcReviewScreen = ({ route }) => {
    const [reasonRequest, setReasonRequest] = useState(null);
    return (
        <>
            <ReviewContent
                auditId={route.params.auditId}
                onRequestReason={setReasonRequest}
            />
            {reasonRequest && (
                <PromptSheet
                    title={`Question ${reasonRequest.question.number}`}
                    message={reasonRequest.question.text}
                    label="Reason"
                    submitLabel="Reject answer"
                    initialValue={reasonRequest.reason ?? ""}
                    isDestructive
                    fieldProps={{ placeholder: "Tell the auditor what to fix" }}
                    onSubmit={reasonRequest.onSubmit}
                    onClose={() => setReasonRequest(null)}
                />
            )}
        </>
    );
};

export default QcReviewScreen;
