import { AppPage } from "./AppPage";

export class SignInPage extends AppPage {
    async submitCredentials({ email, password }) {
        await this.getField("E-mail").fill(email);
        await this.getField("Password").fill(password);
        await this.pressButton("Sign in");
    }

    async signIn(user) {
        await this.submitCredentials(user);
        await this.getField("Password").waitFor({ state: "detached" });
    }
}
