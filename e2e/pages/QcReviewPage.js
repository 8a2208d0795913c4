import { AppPage } from "./AppPage";

/** Questions are addressed by their number, from 1. */
export class QcReviewPage extends AppPage {
    pressQuestionButton(number, name) {
        return this.getByRole("group", `Question ${number}`)
            .getByRole("button", { name, exact: true })
            .click();
    }

    async openOldestAudit() {
        await this.openTab("Review");
        await this.getByRole("button", /Waiting/)
            .first()
            .click();
        await this.getByRole("group", "Review progress").waitFor();
    }

    approveAnswer(number) {
        return this.pressQuestionButton(number, "Approve");
    }

    async rejectAnswer(number, reason) {
        await this.pressQuestionButton(number, "Reject");
        await this.getField("Reason").fill(reason);
        await this.pressButton("Reject answer");
    }
}
