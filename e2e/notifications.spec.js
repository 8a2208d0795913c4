import { AppPage } from "./pages/AppPage";
import { SignInPage } from "./pages/SignInPage";
import { expect, test as baseTest } from "./support/fixtures";

const DESCRIPTION = "Two lights are out above aisle 4.";
const COMMENT = "An electrician is on the way.";

const test = baseTest.extend({
    /** An auditor's ticket. `postComment` comments on it as the manager. */
    ticket: async ({ createOrganisation, createApiClient }, provide) => {
        const { users, stores } = await createOrganisation();
        const { entityId: ticketId } = await createApiClient(
            users.auditor,
        ).sendItem({
            entity: "ticket",
            op: "create",
            payload: {
                storeId: stores[0].id,
                category: "Electrical",
                priority: "medium",
                description: DESCRIPTION,
                deviceAt: new Date().toISOString(),
            },
        });
        await provide({
            raiser: users.auditor,
            link: `aislemark://tickets/${ticketId}`,
            postComment: () =>
                createApiClient(users.manager).sendItem({
                    entity: "ticketComment",
                    op: "create",
                    payload: {
                        ticketId,
                        text: COMMENT,
                        deviceAt: new Date().toISOString(),
                    },
                }),
        });
    },
});

test("another user's change appears on the open screen", async ({
    ticket,
    openPhone,
}) => {
    const app = new AppPage(await openPhone(ticket.raiser));
    await app.phone.openLink(ticket.link);
    await expect(app.getText(DESCRIPTION)).toBeVisible();

    await ticket.postComment();

    await expect(app.getText(COMMENT)).toBeVisible();
});

test("tapping the banner opens the ticket and marks the alert read", async ({
    ticket,
    openPhone,
    createApiClient,
}) => {
    const app = new AppPage(await openPhone(ticket.raiser));
    await expect(app.getText("No visits planned today")).toBeVisible();
    await ticket.postComment();

    await app.pressButton(/^New alert/);

    await expect(app.getText(DESCRIPTION)).toBeVisible();
    await expect
        .poll(() => createApiClient(ticket.raiser).get("/notifications"))
        .toMatchObject({ items: [{ readAt: expect.any(String) }] });
});

test("a link that starts the app opens after sign-in", async ({
    ticket,
    openPhone,
}) => {
    const app = new SignInPage(await openPhone());
    await app.phone.restart({ link: ticket.link });

    await app.signIn(ticket.raiser);

    await expect(app.getText(DESCRIPTION)).toBeVisible();
});
