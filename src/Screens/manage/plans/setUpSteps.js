/** What must exist before a visit can be planned. `key` is a flag of `useSetUpProgress`. */
export const PREREQUISITE_STEPS = [
    {
        key: "hasStores",
        module: "stores",
        icon: "storefront-outline",
        title: "Add your stores",
        description: "Import a spreadsheet, or add them one by one.",
        routeName: "StoreList",
    },
    {
        key: "hasTemplates",
        module: "templates",
        icon: "clipboard-list-outline",
        title: "Publish a questionnaire",
        description: "The questions that auditors answer in a store.",
        routeName: "TemplateList",
    },
    {
        key: "hasAssignees",
        module: "users",
        icon: "account-plus-outline",
        title: "Invite an auditor",
        description: "They get a code by e-mail to set their password.",
        routeName: "UserForm",
    },
];

export const SET_UP_STEPS = [
    ...PREREQUISITE_STEPS,
    {
        key: "hasPlans",
        module: "beat_plans",
        icon: "calendar-edit-outline",
        title: "Plan their week",
        description: "Choose the stores, then the days to repeat on.",
        routeName: "PlanForm",
    },
];
