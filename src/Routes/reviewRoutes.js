import QcReviewScreen from "../Screens/review/QcReviewScreen";
import ReviewTabScreen from "../Screens/review/queue/ReviewTabScreen";

export const REVIEW_TAB_ROUTE = {
    name: "Review",
    label: "Review",
    icon: "clipboard-search-outline",
    component: ReviewTabScreen,
    modules: ["qc"],
};

export const REVIEW_ROUTES = [
    {
        name: "QcReview",
        component: QcReviewScreen,
        modules: ["qc"],
        path: "reviews/:auditId",
    },
];
