export const ORGANISATION_OUTBOX_ENTITIES = [
    {
        entity: "organisationSettings",
        op: "update",
        collections: ["organisationSettings"],
        applyItem: (
            { entityId, payload: { baseUpdatedAt, ...values } },
            view,
        ) => {
            const settings = view.getRecord("organisationSettings", entityId);
            return settings
                ? {
                      records: {
                          organisationSettings: [{ ...settings, ...values }],
                      },
                  }
                : {};
        },
        describeItem: ({ payload }) => ({
            icon: "cog-outline",
            title: "Organisation settings",
            subtitle: payload.name,
        }),
    },
];
