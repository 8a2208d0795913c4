import StoreImportScreen from "../Screens/manage/stores/import/StoreImportScreen";
import StoreFormScreen from "../Screens/manage/stores/StoreFormScreen";
import StoreListScreen from "../Screens/manage/stores/StoreListScreen";

export const STORE_ROUTES = [
    {
        name: "StoreList",
        component: StoreListScreen,
        modules: ["stores"],
        path: "stores",
    },
    { name: "StoreForm", component: StoreFormScreen, modules: ["stores"] },
    { name: "StoreImport", component: StoreImportScreen, modules: ["stores"] },
];
