/** Returns the outbox item that submits the draft `draftId`. */
export const findSubmissionItem = (view, draftId) =>
    view.getRecords("outbox").find(item => item.draftId === draftId);

export const isDraftSubmitted = (view, draftId) =>
    Boolean(findSubmissionItem(view, draftId));

export const listUnsubmittedDrafts = view =>
    view.getRecords("drafts").filter(({ id }) => !isDraftSubmitted(view, id));
