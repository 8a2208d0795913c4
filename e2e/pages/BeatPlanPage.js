import { AppPage } from "./AppPage";

export class BeatPlanPage extends AppPage {
    getVisit(storeName) {
        return this.page.getByRole("button").filter({ hasText: storeName });
    }

    async openPlan() {
        await this.openTab("Plan");
        await this.getByRole("heading", "Beat plan").waitFor();
    }

    /** Opens Store detail for today's visit to `storeName`. */
    async openVisit(storeName) {
        await this.openPlan();
        await this.getVisit(storeName).click();
        await this.getByRole("heading", storeName).waitFor();
    }
}
