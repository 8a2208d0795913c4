import HomeTabScreen from "../Screens/home/HomeTabScreen";

/** `{ name, label, icon, component, modules? }`, in display order. */
export const TAB_ROUTES = [
    {
        name: "Home",
        label: "Home",
        icon: "home-variant-outline",
        component: HomeTabScreen,
    },
];
