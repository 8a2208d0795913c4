import AccountScreen from "../Screens/account/AccountScreen";
import SignInScreen from "../Screens/auth/SignInScreen";
import SyncCenterScreen from "../Screens/sync/SyncCenterScreen";

export const SIGNED_OUT_ROUTES = [{ name: "SignIn", component: SignInScreen }];

export const ACCOUNT_ROUTES = [
    { name: "Account", component: AccountScreen },
    { name: "SyncCenter", component: SyncCenterScreen, path: "sync" },
];
