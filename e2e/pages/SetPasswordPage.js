import { AppPage } from "./AppPage";

export class SetPasswordPage extends AppPage {
    /** Starts on Sign-in. */
    async openWithCode(email) {
        await this.getField("E-mail").fill(email);
        await this.pressButton("I have a code");
    }

    /** Starts on Sign-in. */
    async requestCode(email) {
        await this.getField("E-mail").fill(email);
        await this.pressButton("Forgot password?");
        await this.pressButton("Send code");
    }

    /** `message` is the invitation or reset e-mail, from `listEmails`. */
    async submitCode(message, password) {
        const [, code] = /Your code: (\d+)/.exec(message.body);
        await this.getField("Code").fill(code);
        await this.getField("New password").fill(password);
        await this.pressButton("Save and sign in");
    }
}
