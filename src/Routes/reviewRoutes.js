import QcReviewScreen from "../Screens/review/QcReviewScreen";

export const REVIEW_ROUTES = [
    {
        name: "QcReview",
        component: QcReviewScreen,
        modules: ["qc"],
        path: "reviews/:auditId",
    },
];
