import { sortBy } from "../../Domain/arrays";
import { hasModule } from "../../Domain/access";
import AttentionCard from "../audits/AttentionCard";
import ReviewQueueSection from "../review/queue/ReviewQueueSection";
import MyTicketsSection from "../tickets/MyTicketsSection";
import OtherVisitsCard from "../visits/OtherVisitsCard";
import TodayVisitsCard from "../visits/TodayVisitsCard";
import InaccessibleDraftNotices from "./InaccessibleDraftNotices";
import WorkTilesCard from "./WorkTilesCard";
import OverviewCard from "./manager/OverviewCard";
import SetUpCard from "./manager/SetUpCard";
import TeamVisitsCard from "./manager/TeamVisitsCard";

/**
 * The cards of Home, in display order. A section needs one of its `modules`, if it lists any, and
 * moves to the top for its `leadingRoles`, whose next task it shows.
 */
const HOME_SECTIONS = [
    {
        key: "todayVisits",
        Section: TodayVisitsCard,
        modules: ["visits"],
        leadingRoles: ["auditor"],
    },
    {
        key: "attention",
        Section: AttentionCard,
        modules: ["audits"],
        leadingRoles: ["auditor"],
    },
    {
        key: "otherVisits",
        Section: OtherVisitsCard,
        modules: ["visits"],
        leadingRoles: ["auditor"],
    },
    {
        key: "reviewQueue",
        Section: ReviewQueueSection,
        modules: ["qc"],
        leadingRoles: ["qc"],
    },
    {
        key: "myTickets",
        Section: MyTicketsSection,
        modules: ["tickets"],
        leadingRoles: ["resolver"],
    },
    {
        key: "setUp",
        Section: SetUpCard,
        modules: ["stores", "templates", "users", "beat_plans"],
        leadingRoles: ["manager", "admin"],
    },
    {
        key: "teamVisits",
        Section: TeamVisitsCard,
        modules: ["beat_plans"],
        leadingRoles: ["manager", "admin"],
    },
    {
        key: "overview",
        Section: OverviewCard,
        leadingRoles: ["manager", "admin"],
    },
    { key: "workTiles", Section: WorkTilesCard },
    { key: "inaccessibleDrafts", Section: InaccessibleDraftNotices },
];

export const getHomeSections = user =>
    sortBy(
        HOME_SECTIONS.filter(
            ({ modules }) => !modules || hasModule(user, ...modules),
        ),
        ({ leadingRoles }) => (leadingRoles?.includes(user.role) ? 0 : 1),
    );
