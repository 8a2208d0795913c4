import CheckInScreen from "../Screens/visits/CheckInScreen";
import StoreDetailScreen from "../Screens/visits/StoreDetailScreen";

export const VISIT_ROUTES = [
    {
        name: "StoreDetail",
        component: StoreDetailScreen,
        path: "stores/:storeId",
    },
    { name: "CheckIn", component: CheckInScreen, modules: ["visits"] },
];
