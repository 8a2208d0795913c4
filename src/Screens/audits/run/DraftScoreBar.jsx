import { useStore } from "zustand";
import Notice from "../../../Components/Notice";
import { formatDraftProgress } from "../../../Domain/audits/draft";
import { calculateScores } from "../../../Domain/audits/scoring";
import { getErrorMessage } from "../../../Domain/errorMessages";
import { joinDetails } from "../../../Domain/text";
import ScoreBar from "../ScoreBar";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

const DraftScoreBar = ({ editor, template }) => {
    const { draft, isSaving, saveError, saveDraft } = useStore(editor);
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
            {saveError && (
                <Notice
                    tone="error"
                    message={getErrorMessage(saveError)}
                    action={{ label: "Save again", onPress: saveDraft }}
                />
            )}
        </ScoreBar>
    );
};

export default DraftScoreBar;
