import Badge from "../../../Components/Badge";
import Row from "../../../Components/Row";
import { formatNumber } from "../../../Domain/text";

const BADGES = [
    { countKey: "checkedInCount", label: "checked in", tone: "info" },
    {
        countKey: "failedCheckInCount",
        label: "couldn't check in",
        tone: "warning",
    },
    { countKey: "missedCount", label: "missed", tone: "error" },
];

/** The counts of `progress`, from `summariseProgress`, that a manager may need to act on. */
const ProgressBadges = ({ progress }) => {
    const badges = BADGES.filter(({ countKey }) => progress[countKey] > 0);
    return (
        badges.length > 0 && (
            <Row>
                {badges.map(({ countKey, label, tone }) => (
                    <Badge
                        key={countKey}
                        tone={tone}
                        label={`${formatNumber(progress[countKey])} ${label}`}
                    />
                ))}
            </Row>
        )
    );
};

export default ProgressBadges;
