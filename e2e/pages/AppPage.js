/**
 * The base of the page objects. Its locators match whole strings and visible elements only, since
 * the navigator keeps earlier screens mounted.
 */
export class AppPage {
    constructor(phone) {
        this.phone = phone;
        this.page = phone.page;
    }

    getByRole(role, name) {
        return this.page.getByRole(role, { name, exact: true });
    }

    getButton(name) {
        return this.getByRole("button", name);
    }

    getField(label) {
        return this.getByRole("textbox", label);
    }

    getText(text) {
        return this.page
            .getByText(text, { exact: true })
            .and(this.page.locator(':not([aria-hidden="true"] *)'))
            .filter({ visible: true });
    }

    pressButton(name) {
        return this.getButton(name).click();
    }

    openTab(name) {
        return this.getByRole("tab", name).click();
    }
}
