import { useEffect, useEffectEvent, useMemo, useState } from "react";
import IconButton from "../../../Components/IconButton";
import Notice from "../../../Components/Notice";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import { isFixDraft } from "../../../Domain/audits/draft";
import { listPages } from "../../../Domain/audits/pages";
import { getErrorMessage } from "../../../Domain/errorMessages";
import { joinDetails } from "../../../Domain/text";
import { usePreviousAudit } from "../../../Queries/audits";
import DraftScoreBar from "./DraftScoreBar";
import PageOverviewSheet from "./PageOverviewSheet";
import QuestionList from "./QuestionList";
import RunFooter from "./RunFooter";
import { useDraftActions } from "./useDraftActions";
import { usePageNavigation } from "./usePageNavigation";

const describeObsoleteDraft = audit =>
    audit.archivedAt
        ? "A manager archived this audit, so this draft can't be submitted."
        : "This audit was submitted from another phone, so this draft can't be.";

/** The frame of a run. It does not subscribe to the answers. `correction` has the refusal's `error`. */
const DraftEditor = ({ editor, records, correction }) => {
    const { audit, store, template, photoErrors, isObsolete } = records;
    const { draft: initialDraft } = editor.getInitialState();
    const pages = useMemo(
        () => listPages(template, initialDraft),
        [template, initialDraft],
    );
    const previousAudit = usePreviousAudit(audit ?? initialDraft);
    const [isOverviewOpen, setIsOverviewOpen] = useState(false);
    const {
        pageIndex,
        scrollTarget,
        showsErrors,
        areErrorsCorrected,
        openPage,
        showInvalidQuestions,
    } = usePageNavigation({ editor, pages, photoErrors });
    const { submitAudit, deleteDraft } = useDraftActions({
        editor,
        showInvalidQuestions,
    });

    const showRefusedQuestions = useEffectEvent(showInvalidQuestions);
    useEffect(() => {
        if (correction) {
            showRefusedQuestions();
        }
    }, [correction]);

    const footer = isObsolete ? (
        <ScreenFooter
            hint={describeObsoleteDraft(audit)}
            primary={{
                label: "Delete draft",
                variant: "dangerOutline",
                onPress: deleteDraft,
            }}
        />
    ) : (
        <RunFooter
            pages={pages}
            pageIndex={pageIndex}
            submitLabel={isFixDraft(initialDraft) ? "Resubmit" : "Submit"}
            showsLastPageLink={areErrorsCorrected}
            onOpenPage={openPage}
            onSubmit={submitAudit}
        />
    );

    return (
        <Screen
            title={pages[pageIndex].name}
            subtitle={joinDetails(
                store?.name,
                pages.length > 1 && `Page ${pageIndex + 1} of ${pages.length}`,
            )}
            actions={
                <IconButton
                    icon="format-list-checks"
                    label="Page overview"
                    onPress={() => setIsOverviewOpen(true)}
                />
            }
            footer={footer}
        >
            <DraftScoreBar editor={editor} template={template} />
            <QuestionList
                key={`${pageIndex}/${scrollTarget.key}`}
                questions={pages[pageIndex].questions}
                initialIndex={scrollTarget.questionIndex}
                header={
                    correction?.error && (
                        <Notice
                            tone="error"
                            title="This wasn't sent"
                            message={getErrorMessage(correction.error)}
                        />
                    )
                }
                editor={editor}
                previousAudit={previousAudit}
                photoErrors={photoErrors}
                showsErrors={showsErrors}
            />
            {isOverviewOpen && (
                <PageOverviewSheet
                    title={template.name}
                    editor={editor}
                    pages={pages}
                    photoErrors={photoErrors}
                    onOpenPage={openPage}
                    onDeleteDraft={deleteDraft}
                    onClose={() => setIsOverviewOpen(false)}
                />
            )}
        </Screen>
    );
};

export default DraftEditor;
