import { AppPage } from "../../pages/AppPage";
import { SignInPage } from "../../pages/SignInPage";
import { test as baseTest } from "../../support/fixtures";
import { PIXEL_RATIO, VIEWPORTS } from "./options";

export const respondWithServerError = route =>
    route.fulfill({ status: 500, json: { code: "server_error" } });

/** A route handler that never responds, which keeps a screen loading. */
export const holdRequest = () => {};

export const test = baseTest.extend({
    /** `openApp(user, PageClass)` resolves a page object on a new phone with system bars. */
    openApp: ({ openPhone }, provide) =>
        provide(async (user, PageClass = AppPage) => {
            const phone = await openPhone(null, {
                viewport: VIEWPORTS[0],
                deviceScaleFactor: PIXEL_RATIO,
            });
            await phone.page.goto("/preview/?systemBars=true");
            const app = new PageClass(phone);
            if (user) {
                await new SignInPage(phone).signIn(user);
                // Home has no card until the first sync completes.
                await phone.page
                    .getByRole("heading", { level: 2 })
                    .first()
                    .waitFor();
            }
            return app;
        }),

    /**
     * `openDemoApp(role, PageClass)` signs in to the demo organisation. All scenes share it, so the
     * phone's changes stay in its outbox.
     */
    openDemoApp: ({ demoUsers, openApp }, provide) =>
        provide(async (role, PageClass) => {
            const app = await openApp(demoUsers[role], PageClass);
            await app.page.route("/outbox", respondWithServerError);
            return app;
        }),
});
