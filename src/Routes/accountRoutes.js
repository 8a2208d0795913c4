import AccountScreen from "../Screens/account/AccountScreen";
import ChangePasswordScreen from "../Screens/account/ChangePasswordScreen";
import ForgotPasswordScreen from "../Screens/auth/ForgotPasswordScreen";
import SetPasswordScreen from "../Screens/auth/SetPasswordScreen";
import SignInScreen from "../Screens/auth/SignInScreen";
import SyncCenterScreen from "../Screens/sync/SyncCenterScreen";

export const SIGNED_OUT_ROUTES = [
    { name: "SignIn", component: SignInScreen },
    { name: "ForgotPassword", component: ForgotPasswordScreen },
    { name: "SetPassword", component: SetPasswordScreen },
];

export const ACCOUNT_ROUTES = [
    { name: "Account", component: AccountScreen },
    { name: "ChangePassword", component: ChangePasswordScreen },
    { name: "SyncCenter", component: SyncCenterScreen, path: "sync" },
];
