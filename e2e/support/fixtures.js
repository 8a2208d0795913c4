import { test as baseTest, expect } from "@playwright/test";
import seedUsers from "../../dev/seed/users.json";
import { SignInPage } from "../pages/SignInPage";
import { ApiClient } from "./ApiClient";
import { Phone } from "./Phone";

export { expect };

const SEED_TIMEOUT_MS = 80_000;

export const test = baseTest.extend({
    /** `createOrganisation(description)`; docs/development.md gives the format. */
    createOrganisation: ({ request }, provide) =>
        provide((description = {}) =>
            new ApiClient(request).post("/fixtures/organisations", description),
        ),

    /** Loads the demo organisation, which tests share and must not change, and has a login per role. */
    demoUsers: async ({ request }, provide) => {
        await new ApiClient(request).fetchJson("/fixtures/seed", {
            method: "POST",
            timeout: SEED_TIMEOUT_MS,
        });
        // Reversed, so that the first user of each role is the one that remains.
        const logins = seedUsers.users
            .toReversed()
            .map(({ role, email }) => [
                role,
                { email, password: seedUsers.password },
            ]);
        await provide(Object.fromEntries(logins));
    },

    /** `createApiClient(user)` returns an `ApiClient` with the user's session. */
    createApiClient: ({ request }, provide) =>
        provide(user => new ApiClient(request, user.token)),

    /** `listEmails(address)` resolves the `{ subject, body, html }` of each e-mail sent to it. */
    listEmails: ({ request }, provide) =>
        provide(address =>
            new ApiClient(request).get(
                `/fixtures/emails/${encodeURIComponent(address)}`,
            ),
        ),

    /**
     * `openPhone(user, contextOptions)` resolves a new `Phone` with its own storage, signed in if
     * there is a `user`. An uncaught exception in the app fails the test.
     */
    openPhone: async ({ browser }, provide) => {
        const contexts = [];
        const uncaughtErrors = [];

        await provide(async (user, contextOptions) => {
            const context = await browser.newContext(contextOptions);
            contexts.push(context);
            context.on("weberror", webError =>
                uncaughtErrors.push(webError.error()),
            );

            const phone = new Phone(await context.newPage());
            await phone.restart();
            if (user) {
                await new SignInPage(phone).signIn(user);
            }
            return phone;
        });

        await Promise.all(contexts.map(context => context.close()));
        expect(uncaughtErrors).toEqual([]);
    },
});
