import { useStore } from "zustand";
import { formatDraftProgress } from "../../../Domain/audits/draft";
import { calculateScores } from "../../../Domain/audits/scoring";
import { joinDetails } from "../../../Domain/text";
import SaveErrorNotice from "../../common/SaveErrorNotice";
import ScoreBar from "../ScoreBar";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

const DraftScoreBar = ({ editor, template }) => {
    const { draft, isSaving, saveError } = useStore(editor);
    // A small phone needs the space for the comment.
    const isKeyboardOpen = useIsKeyboardOpen();
    if (isKeyboardOpen && !saveError) {
        return null;
    }
    const saveLabel = isSaving ? "Saving on this phone" : "Saved on this phone";
    return (
        <ScoreBar
            scores={calculateScores(template.categories, draft.answers)}
            caption={joinDetails(
                formatDraftProgress(draft),
                saveError ? "Not saved" : saveLabel,
            )}
        >
            <SaveErrorNotice editor={editor} />
        </ScoreBar>
    );
};

export default DraftScoreBar;
