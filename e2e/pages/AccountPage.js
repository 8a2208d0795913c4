import { AppPage } from "./AppPage";

export class AccountPage extends AppPage {
    async signOut() {
        await this.pressButton("Sign out");
        await this.getButton("Sign in").waitFor();
    }
}
