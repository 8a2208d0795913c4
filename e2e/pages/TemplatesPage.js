import { AppPage } from "./AppPage";

export class TemplatesPage extends AppPage {
    /** From Home, opens the editor on the next version of the only questionnaire. */
    async openNewVersion() {
        await this.pressButton(/^Questionnaires: /);
        await this.pressButton(/Version \d+ published/);
        await this.pressButton("Edit as new version");
    }

    /** Adds `lines` to the editor's only category. */
    async pasteQuestions(lines) {
        await this.pressButton(/^Add or paste questions in /);
        await this.getField("Questions").fill(lines.join("\n"));
        await this.pressButton(/^Add (question|\d+ questions)$/);
    }

    async publishVersion(version) {
        await this.pressButton("Publish");
        await this.pressButton(`Publish version ${version}`);
        await this.getField("Name").waitFor({ state: "detached" });
    }

    /** Starts and ends on the questionnaire list. */
    async publishNewTemplate(name, lines) {
        await this.pressButton("New questionnaire");
        await this.getField("Name").fill(name);
        await this.pasteQuestions(lines);
        await this.publishVersion(1);
    }
}
