import { v4 as createUuid } from "uuid";
import { postOutboxItem } from "../../src/Api/sync";
import {
    BACKEND_NAMES,
    buildItem,
    buildTicketItem,
    createScenario,
    prepareAuditItem,
    raiseTicket,
    sendItem,
    uploadPhoto,
} from "../support/contractScenario";
import { pullRecords } from "../support/pullRecords";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let scenario;
    let clients;

    beforeEach(async () => {
        scenario = await createScenario(backendName);
        ({ clients } = scenario);
    });

    const countTicketEffects = async () => {
        const { tickets, notifications } = await pullRecords(clients.manager);
        return {
            ticketCount: tickets.length,
            eventCount: tickets[0].events.length,
            notificationCount: notifications.length,
        };
    };

    it.each([2, 20])(
        "applies an item once when it arrives %i times concurrently",
        async requestCount => {
            const item = buildTicketItem(scenario);

            await Promise.all(
                Array.from({ length: requestCount }, () =>
                    postOutboxItem(clients.auditor, item),
                ),
            );

            expect(await countTicketEffects()).toEqual({
                ticketCount: 1,
                eventCount: 1,
                notificationCount: 1,
            });
        },
    );

    it("returns the same records for a replayed audit", async () => {
        const item = await prepareAuditItem(scenario);
        const { records } = await postOutboxItem(clients.auditor, item);

        expect((await postOutboxItem(clients.auditor, item)).records).toEqual(
            records,
        );
    });

    it("adds no event for a replayed comment", async () => {
        const ticket = await raiseTicket(scenario);
        const item = buildItem("ticketComment", "create", {
            ticketId: ticket.id,
            text: "Still open.",
            deviceAt: new Date().toISOString(),
        });
        await postOutboxItem(clients.auditor, item);

        const { records } = await postOutboxItem(clients.auditor, item);

        expect(records.tickets[0].events).toMatchObject([
            { type: "status" },
            { id: item.id, text: "Still open." },
        ]);
    });

    it("refuses a second create of one record", async () => {
        const item = buildTicketItem(scenario);
        await postOutboxItem(clients.auditor, item);

        await expect(
            postOutboxItem(clients.auditor, { ...item, id: createUuid() }),
        ).rejects.toMatchObject({ status: 409, code: "already_exists" });
    });

    it("accepts a refused item once the cause is removed", async () => {
        const photoId = createUuid();
        const item = buildTicketItem(scenario, { photoIds: [photoId] });
        await expect(
            postOutboxItem(clients.auditor, item),
        ).rejects.toMatchObject({ code: "unknown_photo" });
        await uploadPhoto(clients.auditor, { id: photoId });

        const { records } = await postOutboxItem(clients.auditor, item);

        expect(records.tickets).toMatchObject([{ photoIds: [photoId] }]);
    });

    it("refuses an unknown entity", async () => {
        await expect(
            sendItem(clients.admin, "invoice", "create", {}),
        ).rejects.toMatchObject({ status: 422, code: "validation_failed" });
    });

    it("refuses an item of a module that the user lacks", async () => {
        await expect(
            postOutboxItem(clients.qc, buildTicketItem(scenario)),
        ).rejects.toMatchObject({ status: 403, code: "forbidden" });
    });
});
