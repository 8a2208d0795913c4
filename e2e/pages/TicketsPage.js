import { AppPage } from "./AppPage";

export class TicketsPage extends AppPage {
    async chooseOption(fieldLabel, optionName) {
        await this.pressButton(`${fieldLabel}: Choose`);
        await this.page.getByRole("radio", { name: optionName }).click();
    }

    /** Raises a ticket from the tab, and leaves its detail open once the server has numbered it. */
    async raiseTicket({ storeName, category, description }) {
        await this.openTab("Tickets");
        await this.pressButton("Raise ticket");
        await this.chooseOption("Store", storeName);
        await this.chooseOption("Category", category);
        await this.getField("Description").fill(description);
        await this.pressButton("Raise ticket");
        await this.getByRole("heading", /^Ticket #\d+$/).waitFor();
    }

    async openTicket(description) {
        await this.openTab("Tickets");
        await this.getText(description).click();
        await this.getByRole("heading", "Timeline").waitFor();
    }

    async submitResolution(note) {
        await this.getField("Resolution note").fill(note);
        await this.pressButton("Mark as resolved");
    }
}
