import ListRow from "../../../../Components/ListRow";
import BottomSheet from "../../../../Components/overlays/BottomSheet";
import { PROBLEM_MESSAGES } from "../../../../Domain/templates/display";
import { formatCount } from "../../../../Domain/text";

const SHEET_NAMES_BY_CODE = {
    empty_template: "addCategory",
    empty_category: "addQuestions",
    required_photo_not_allowed: "editQuestion",
};

/** Lists `problems`. `onSelect(sheetName, row)` receives the sheet that corrects the pressed one. */
const PublishProblemsSheet = ({ problems, rows, onSelect, onClose }) => (
    <BottomSheet
        title={`Fix ${formatCount(problems.length, "problem")} to publish`}
        onClose={onClose}
    >
        {problems.map(({ code, id }) => {
            const row = rows.find(other => other.id === id);
            return (
                <ListRow
                    key={id ?? code}
                    icon="alert-circle-outline"
                    tone="error"
                    title={row?.label ?? "No questions"}
                    subtitle={PROBLEM_MESSAGES[code]}
                    onPress={() => onSelect(SHEET_NAMES_BY_CODE[code], row)}
                />
            );
        })}
    </BottomSheet>
);

export default PublishProblemsSheet;
