import { STACK_ROUTES } from "./stackRoutes";
import { TAB_ROUTES } from "./tabRoutes";

/** The `{ name, path }` of every `aislemark://` link. A tab's path is its name in lower case. */
export const LINK_ROUTES = [
    { name: "Home", path: "" },
    { name: "Plan", path: "plan/:date" },
    ...TAB_ROUTES.map(({ name }) => ({ name, path: name.toLowerCase() })),
    ...STACK_ROUTES.filter(route => route.path),
];
