import Notice from "../../Components/Notice";
import { isRepeatFinding } from "../../Domain/audits/previousAudit";
import { formatShortDate } from "../../Domain/dates";

/** Marks a "No" that was also "No" in `previousAudit`, from `usePreviousAudit`. */
const RepeatFindingNotice = ({ answer, previousAudit }) =>
    isRepeatFinding(answer, previousAudit) && (
        <Notice
            tone="warning"
            icon="history"
            message={`Also failed on the last audit, ${formatShortDate(previousAudit.submittedAt)}`}
        />
    );

export default RepeatFindingNotice;
