import { AppPage } from "./AppPage";

export class HomePage extends AppPage {
    getGreeting() {
        return this.getByRole("heading", /^Hello/);
    }

    openAccount() {
        return this.pressButton("Account");
    }
}
