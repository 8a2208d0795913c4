import Badge from "../../../Components/Badge";
import Row from "../../../Components/Row";
import { formatNumber } from "../../../Domain/text";

const BADGES = [
    { countName: "checkedInCount", label: "checked in", tone: "info" },
    {
        countName: "failedCheckInCount",
        label: "couldn't check in",
        tone: "warning",
    },
    { countName: "missedCount", label: "missed", tone: "error" },
];

/** The counts of `progress`, from `summariseProgress`, that a manager may need to act on. */
const ProgressBadges = ({ progress }) => {
    const badges = BADGES.filter(({ countName }) => progress[countName] > 0);
    return (
        badges.length > 0 && (
            <Row>
                {badges.map(({ countName, label, tone }) => (
                    <Badge
                        key={countName}
                        tone={tone}
                        label={`${formatNumber(progress[countName])} ${label}`}
                    />
                ))}
            </Row>
        )
    );
};

export default ProgressBadges;
