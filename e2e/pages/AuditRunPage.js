import { AppPage } from "./AppPage";
import { CheckInPage } from "./CheckInPage";

/** Questions are addressed by their number, from 1. */
export class AuditRunPage extends AppPage {
    getQuestion(number) {
        return this.getByRole("group", `Question ${number}`);
    }

    getScoreBar() {
        return this.getByRole("group", "Score");
    }

    /** Checks in from Home and opens the visit's audit. */
    async startAuditAtNextStop() {
        await new CheckInPage(this.phone).checkInAtNextStop();
        await this.pressButton("Start audit");
        await this.getScoreBar().waitFor();
    }

    answerQuestion(number, name) {
        return this.getQuestion(number)
            .getByRole("radio", { name, exact: true })
            .click();
    }

    async addComment(number, comment) {
        await this.getQuestion(number)
            .getByRole("button", { name: "Comment" })
            .click();
        await this.getQuestion(number).getByRole("textbox").fill(comment);
    }

    async addPhoto(number, sampleLabel) {
        const question = this.getQuestion(number);
        const thumbnails = question.getByRole("button", { name: /^Photo \d/ });
        const photoIndex = await thumbnails.count();
        await question.getByRole("button", { name: "Add photo" }).click();
        await this.pressButton("Take photo");
        await this.phone.takePhoto(sampleLabel);
        await thumbnails.nth(photoIndex).waitFor();
        await question
            .locator('[aria-busy="true"]')
            .waitFor({ state: "detached" });
    }

    async submitAudit(buttonName = "Submit") {
        await this.pressButton(buttonName);
        await this.getByRole("heading", "Audit summary").waitFor();
    }
}
