import { AppPage } from "./AppPage";

export class StoresPage extends AppPage {
    openFromHome() {
        return this.pressButton(/^Stores: /);
    }

    /** Opens the import's preview of the CSV `content`, from the store list. */
    async previewFile(content) {
        await this.pressButton("Import stores");
        await this.phone.chooseDocument(
            () => this.pressButton("Choose a file"),
            {
                name: "stores.csv",
                mimeType: "text/csv",
                buffer: Buffer.from(content),
            },
        );
    }

    /** Imports the previewed file and returns to the store list. */
    async confirmImport() {
        await this.pressButton(/^Import [\d,]+ stores?$/);
        await this.pressButton("View stores");
    }

    async renameStore(name, newName) {
        await this.pressButton(`Edit ${name}`);
        await this.getField("Name").fill(newName);
        await this.pressButton("Save store");
    }
}
