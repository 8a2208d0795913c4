import { useNavigation } from "@react-navigation/native";
import Card from "../../Components/Card";
import RowGroup from "../../Components/RowGroup";
import { sortBy } from "../../Domain/arrays";
import { formatCount } from "../../Domain/text";
import {
    findNextVisit,
    isVisitUnfinished,
} from "../../Domain/visits/visitDetails";
import { isVisitToday } from "../../Domain/visits/visitStatus";
import { useOwnVisits } from "../../Queries/visits";
import { useCurrentTime } from "../common/useCurrentTime";
import { useCurrentPosition } from "./useCurrentPosition";
import { useOpenVisit } from "./useOpenVisit";
import VisitRow from "./VisitRow";

// A plan has up to 100 visits, and Home is not virtualised.
const MAX_ROW_COUNT = 5;

const VisitRows = ({ visits, now }) => {
    const openVisit = useOpenVisit();
    const position = useCurrentPosition();
    return (
        <RowGroup>
            {visits.map(visit => (
                <VisitRow
                    key={visit.id}
                    visit={visit}
                    now={now}
                    position={position}
                    onPress={() => openVisit(visit)}
                />
            ))}
        </RowGroup>
    );
};

/** Today's visits, except the next one, which `TodayVisitsCard` shows. */
const OtherVisitsCard = () => {
    const navigation = useNavigation();
    const { data: visits = [] } = useOwnVisits();
    const now = useCurrentTime();

    const todayVisits = visits.filter(visit => isVisitToday(visit, now));
    const nextVisit = findNextVisit(todayVisits, now);
    const otherVisits = sortBy(
        todayVisits.filter(visit => visit !== nextVisit),
        visit => (isVisitUnfinished(visit, now) ? 0 : 1),
    );
    if (otherVisits.length === 0) {
        return null;
    }
    const hiddenCount = otherVisits.length - MAX_ROW_COUNT;
    const action = hiddenCount > 0 && {
        label: formatCount(hiddenCount, "more visit"),
        onPress: () => navigation.navigate("Plan", { date: undefined }),
    };
    return (
        <Card
            title={nextVisit ? "Also today" : "Visited today"}
            action={action}
        >
            <VisitRows visits={otherVisits.slice(0, MAX_ROW_COUNT)} now={now} />
        </Card>
    );
};

export default OtherVisitsCard;
