import { AppPage } from "./AppPage";

export class PlanFormPage extends AppPage {
    /** From Home, assigns `storeNames` in that order for tomorrow. */
    async assignPlanForTomorrow(auditorName, storeNames) {
        await this.pressButton(/^Beat plans: /);
        await this.getByRole("radiogroup", "Date")
            .getByRole("radio")
            .nth(1)
            .click();
        await this.pressButton("New plan");
        await this.assignPlan(auditorName, storeNames);
    }

    /** Repeats the open form's plan on every weekday. */
    async repeatDaily() {
        await this.getByRole("switch", "Repeat weekly").click();
        for (const name of ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]) {
            await this.getByRole("checkbox", name).check();
        }
    }

    async assignPlan(auditorName, storeNames) {
        await this.pressButton("Auditor: Choose");
        await this.getByRole("radio", auditorName).click();
        await this.pressButton("Add stores");
        for (const name of storeNames) {
            await this.page.getByRole("checkbox", { name }).click();
        }
        await this.pressButton(/^Add \d+ stores?$/);
        await this.pressButton("Assign plan");
    }
}
