/** Controls the preview's simulated phone. The app's screens have page objects in e2e/pages. */
export class Phone {
    constructor(page) {
        this.page = page;
    }

    /** Starts or restarts the app, keeping its storage. `link` is the URL that launches it. */
    async restart({ link } = {}) {
        await this.page.goto(
            link ? `/preview/?${new URLSearchParams({ link })}` : "/preview/",
        );
        await this.page.waitForFunction(() => window.device);
    }

    /** Takes values from dev/preview/deviceSettings.js, such as `{ network: "offline" }`. */
    setDevice(settings) {
        return this.page.evaluate(
            values => window.device.setSettings(values),
            settings,
        );
    }

    openLink(link) {
        return this.page.evaluate(url => window.device.openUrl(url), link);
    }

    /** Answers the open camera with the sample photo named `label`. */
    async takePhoto(label = "Shelves") {
        const dialog = this.page.getByRole("dialog", { name: "Camera" });
        await dialog.getByRole("button", { name: label }).click();
        await dialog.waitFor({ state: "detached" });
    }

    /** Calls `openPicker`, and answers the document picker with `file`. */
    async chooseDocument(openPicker, file) {
        const [fileChooser] = await Promise.all([
            this.page.waitForEvent("filechooser"),
            openPicker(),
        ]);
        await fileChooser.setFiles(file);
    }

    /** Calls `shareFile`, and resolves the shared file's `name` and `path`. */
    async captureSharedFile(shareFile) {
        const [download] = await Promise.all([
            this.page.waitForEvent("download"),
            shareFile(),
        ]);
        return {
            name: download.suggestedFilename(),
            path: await download.path(),
        };
    }
}
