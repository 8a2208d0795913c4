import { HomePage } from "./pages/HomePage";
import { expect, test } from "./support/fixtures";

const createHomePage = page =>
    new HomePage({ page: page.getByTitle("Aislemark app").contentFrame() });

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page, request }) => {
    await request.post("/fixtures/seed", {
        failOnStatusCode: true,
        timeout: 0,
    });
    await page.goto("/");
    await page.getByRole("button", { name: "Sign in as Auditor" }).click();
    await createHomePage(page).getGreeting().waitFor();
});

test("the control panel switches to another demo user", async ({ page }) => {
    await page.getByRole("button", { name: "Sign in as Manager" }).click();

    await expect(createHomePage(page).getGreeting()).toHaveText("Hello, Meera");
});

test("the control panel takes the phone offline", async ({ page }) => {
    await page.getByRole("radio", { name: "Offline" }).check();

    await expect(createHomePage(page).getText(/^Offline\./)).toBeVisible();
});
