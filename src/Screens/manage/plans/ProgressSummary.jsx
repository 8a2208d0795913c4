import ProgressHeading from "../../../Components/ProgressHeading";
import { formatCount, formatNumber } from "../../../Domain/text";

/** A ring of the audited share of `progress`. `action` is the `{ label, onPress }` of a link. */
const ProgressSummary = ({ title, progress, action }) => {
    const { auditedCount, visitCount } = progress;
    const fraction = visitCount > 0 ? auditedCount / visitCount : 0;
    return (
        <ProgressHeading
            fraction={fraction}
            ringLabel={
                visitCount > 0
                    ? `${Math.floor((100 * auditedCount) / visitCount)}%`
                    : "–"
            }
            title={title}
            subtitle={
                visitCount > 0
                    ? `${formatNumber(auditedCount)} of ${formatCount(visitCount, "visit")} audited`
                    : "No visits planned today"
            }
            action={action}
        />
    );
};

export default ProgressSummary;
