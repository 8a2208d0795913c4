const POLL_INTERVAL_MS = 30;

const waitForElement = async selector => {
    while (!document.querySelector(selector)) {
        await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return document.querySelector(selector);
};

const fillInput = async (label, value) => {
    const input = await waitForElement(`input[aria-label="${label}"]`);
    // React ignores an input event after an assignment to `input.value`, which it intercepts.
    Reflect.set(HTMLInputElement.prototype, "value", value, input);
    input.dispatchEvent(new Event("input", { bubbles: true }));
    return input;
};

/** Types into the app's own sign-in form, so the app needs no hook for test logins. */
export const submitSignInForm = async ({ email, password }) => {
    await fillInput("E-mail", email);
    const passwordInput = await fillInput("Password", password);
    passwordInput.dispatchEvent(
        new KeyboardEvent("keydown", { key: "Enter", bubbles: true }),
    );
};
