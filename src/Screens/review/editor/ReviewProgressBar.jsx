import { Text } from "react-native";
import { useStore } from "zustand";
import Badge from "../../../Components/Badge";
import PinnedBar from "../../../Components/PinnedBar";
import ProgressBar from "../../../Components/ProgressBar";
import Row from "../../../Components/Row";
import { MAX_BAR_FONT_SCALE, textStyles } from "../../../Config/theme";
import { countDecisions } from "../../../Domain/review/rules";
import SaveErrorNotice from "../../common/SaveErrorNotice";

const ReviewProgressBar = ({ editor }) => {
    const decisions = useStore(editor, state => state.draft.decisions);
    const { totalCount, undecidedCount, rejectedCount } =
        countDecisions(decisions);
    const decidedCount = totalCount - undecidedCount;
    return (
        <PinnedBar label="Review progress">
            <Row justifyContent="space-between">
                <Text
                    aria-live="polite"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={textStyles.rowTitle}
                >
                    {`${decidedCount} of ${totalCount} reviewed`}
                </Text>
                <Badge
                    label={`${rejectedCount} rejected`}
                    tone={rejectedCount > 0 ? "error" : "neutral"}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                />
            </Row>
            <ProgressBar fraction={decidedCount / totalCount} />
            <SaveErrorNotice editor={editor} />
        </PinnedBar>
    );
};

export default ReviewProgressBar;
