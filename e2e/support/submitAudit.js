/** Checks in at `visit` and submits its audit as `apiClient`. `values` are in question order. */
export const submitAudit = async (apiClient, organisation, visit, values) => {
    const { lat, lng, radiusM } = organisation.stores.find(
        ({ id }) => id === visit.storeId,
    );
    const template = organisation.templates.find(
        ({ id }) => id === visit.templateId,
    );
    const checkIn = await apiClient.sendItem({
        entity: "checkIn",
        op: "create",
        payload: {
            visitId: visit.id,
            lat,
            lng,
            accuracyM: 10,
            isMocked: false,
            storeLat: lat,
            storeLng: lng,
            storeRadiusM: radiusM,
            at: visit.startsAt,
        },
    });
    return apiClient.sendItem({
        entity: "audit",
        op: "create",
        payload: {
            visitId: visit.id,
            checkInId: checkIn.entityId,
            templateId: template.id,
            startedAt: visit.startsAt,
            submittedAt: visit.startsAt,
            answers: await Promise.all(
                template.categories
                    .flatMap(category => category.questions)
                    .map(async (question, index) => ({
                        questionId: question.id,
                        value: values[index],
                        comment: null,
                        photoIds: question.photoRequired
                            ? [await apiClient.uploadPhoto()]
                            : [],
                    })),
            ),
        },
    });
};
