import Notice from "../../Components/Notice";
import { useConfirm } from "../../Components/overlays/ConfirmProvider";
import { joinDetails } from "../../Domain/text";
import { useDeleteDraft, useInaccessibleDrafts } from "../../Queries/drafts";

const KIND_LABELS = {
    audit: "audit",
    review: "review",
    template: "questionnaire",
};

const InaccessibleDraftNotices = () => {
    const { data: drafts = [] } = useInaccessibleDrafts();
    const deleteDraft = useDeleteDraft();
    const requestConfirmation = useConfirm();

    const confirmDeletion = async ({ id, kind }) => {
        const isConfirmed = await requestConfirmation({
            title: `Delete this unfinished ${KIND_LABELS[kind]}?`,
            message: "What you entered will be deleted from this phone.",
            confirmLabel: "Delete",
            isDestructive: true,
        });
        if (isConfirmed) {
            await deleteDraft(id);
        }
    };

    return drafts.map(draft => (
        <Notice
            key={draft.id}
            tone="warning"
            title={joinDetails(
                `Unfinished ${KIND_LABELS[draft.kind]}`,
                draft.store?.name,
            )}
            message="You no longer have access to it. It stays on this phone in case your admin gives that back."
            action={{
                label: "Delete draft",
                onPress: () => confirmDeletion(draft),
            }}
        />
    ));
};

export default InaccessibleDraftNotices;
