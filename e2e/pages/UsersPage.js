import { AppPage } from "./AppPage";

export class UsersPage extends AppPage {
    async openList() {
        await this.openTab("Manage");
        await this.pressButton(/Invitations, roles/);
    }

    async openUser({ name }) {
        await this.openList();
        await this.getText(name).click();
    }

    async inviteUser(user) {
        await this.pressButton("Invite user");
        await this.sendInvitation(user);
    }

    async sendInvitation({ name, email }) {
        await this.getField("Name").fill(name);
        await this.getField("E-mail").fill(email);
        await this.pressButton("Send invitation");
    }

    async enterName(name) {
        await this.pressButton("Edit user");
        await this.getField("Name").fill(name);
    }

    async deactivateUser() {
        await this.pressButton(/Deactivate user/);
        await this.pressButton("Deactivate");
    }
}
