import {
    buildAudit,
    buildStore,
    buildTemplate,
    buildTicket,
    buildUser,
} from "../../../dev/testing/factories";
import { mergeStoreHistories } from "./storeHistory";

const user = buildUser();
const store = buildStore();
const buildStoreAudit = overrides =>
    buildAudit({
        auditor: user,
        store,
        template: buildTemplate(),
        ...overrides,
    });

describe("mergeStoreHistories", () => {
    it("lists each audit once, newest first", () => {
        const syncedAudit = buildStoreAudit({
            submittedAt: "2027-01-07T09:00:00Z",
        });
        const queuedAudit = buildStoreAudit({
            submittedAt: "2027-01-08T09:00:00.000Z",
        });

        const { audits } = mergeStoreHistories([
            { audits: [syncedAudit], tickets: [] },
            { audits: [syncedAudit, queuedAudit], tickets: [] },
        ]);

        expect(audits).toEqual([queuedAudit, syncedAudit]);
    });

    it.each([{ status: "resolved" }, { archivedAt: "2027-01-08T09:00:00Z" }])(
        "omits a ticket that the phone changed to %j",
        values => {
            const ticket = buildTicket({ raiser: user, store });

            const { tickets } = mergeStoreHistories([
                { audits: [], tickets: [ticket] },
                { audits: [], tickets: [{ ...ticket, ...values }] },
            ]);

            expect(tickets).toEqual([]);
        },
    );
});
