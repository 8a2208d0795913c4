import { AppPage } from "./AppPage";

export class CheckInPage extends AppPage {
    getPassedHeading() {
        return this.getByRole("heading", "You're checked in");
    }

    /** Checks in from Home or Store detail, and leaves "Start audit" on the screen. */
    async checkInAtNextStop() {
        await this.pressButton("Check in");
        await this.getPassedHeading().waitFor();
    }
}
