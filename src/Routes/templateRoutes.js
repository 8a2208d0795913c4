import TemplateEditorScreen from "../Screens/manage/templates/editor/TemplateEditorScreen";
import TemplateDetailScreen from "../Screens/manage/templates/TemplateDetailScreen";
import TemplateListScreen from "../Screens/manage/templates/TemplateListScreen";
import TemplatePreviewScreen from "../Screens/manage/templates/TemplatePreviewScreen";

export const TEMPLATE_ROUTES = [
    {
        name: "TemplateList",
        component: TemplateListScreen,
        path: "questionnaires",
    },
    {
        name: "TemplateDetail",
        component: TemplateDetailScreen,
        path: "questionnaires/:familyId",
    },
    { name: "TemplateEditor", component: TemplateEditorScreen },
    { name: "TemplatePreview", component: TemplatePreviewScreen },
].map(route => ({ ...route, modules: ["templates"] }));
