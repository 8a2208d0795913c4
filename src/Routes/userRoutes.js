import OrganisationSettingsScreen from "../Screens/manage/organisation/OrganisationSettingsScreen";
import UserDetailScreen from "../Screens/manage/users/UserDetailScreen";
import UserFormScreen from "../Screens/manage/users/UserFormScreen";
import UserListScreen from "../Screens/manage/users/UserListScreen";

export const USER_ROUTES = [
    { name: "UserList", component: UserListScreen, path: "users" },
    { name: "UserDetail", component: UserDetailScreen, path: "users/:userId" },
    { name: "UserForm", component: UserFormScreen },
    { name: "OrganisationSettings", component: OrganisationSettingsScreen },
].map(route => ({ ...route, modules: ["users"] }));
