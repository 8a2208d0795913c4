import Badge from "../../../Components/Badge";
import { formatCount } from "../../../Domain/text";

const FlagCountBadge = ({ flags }) =>
    flags.length > 0 && (
        <Badge
            tone="warning"
            icon="flag-outline"
            label={formatCount(flags.length, "flag")}
        />
    );

export default FlagCountBadge;
