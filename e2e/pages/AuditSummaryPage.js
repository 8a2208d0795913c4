import { AppPage } from "./AppPage";

export class AuditSummaryPage extends AppPage {
    getSyncNotice() {
        return this.getText("Waiting to sync");
    }
}
