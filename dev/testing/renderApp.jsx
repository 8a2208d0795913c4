import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../src/App";
import { installFakeTimers } from "./fakeTimers";
import { createTestPhone, signInAndSync } from "./testPhone";

const SAFE_AREA_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
// One round renders the result of a read, and that render can start the next read.
const SETTLE_ROUND_COUNT = 8;

// The first call sets the time of the fixtures that are built at import time.
installFakeTimers();
beforeEach(installFakeTimers);

/** Advances the fake clock by `durationMs`, then lets pending reads, writes and renders finish. */
export const settleApp = async (durationMs = 0) => {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
        await act(() => jest.advanceTimersByTimeAsync(1));
    }
};

/** Starts the whole app on `phone`, from `createTestPhone`. */
export const renderApp = async phone => {
    render(
        <App
            services={phone.services}
            initialSafeAreaMetrics={SAFE_AREA_METRICS}
        />,
    );
    await settleApp();
    return phone;
};

/** Takes the options of `createTestPhone`, and resolves the phone with Home open and synced. */
export const renderSignedInApp = async options => {
    const phone = createTestPhone(options);
    const { controller } = await signInAndSync(phone);
    await controller.suspendSession();
    return renderApp(phone);
};

export const restartApp = async phone => {
    screen.unmount();
    await settleApp();
    await renderApp(phone);
};

export const pressElement = async element => {
    fireEvent.press(element);
    await settleApp();
};

export const getButton = name => screen.getByRole("button", { name });

export const getHeading = name => screen.getByRole("heading", { name });

export const pressButton = name => pressElement(getButton(name));

export const pressRadio = name =>
    pressElement(screen.getByRole("radio", { name }));

export const pressSwitch = name =>
    pressElement(screen.getByRole("switch", { name }));

/** Opens the sheet of a select field or a filter chip, and selects an option. */
export const selectOption = async (buttonName, optionName) => {
    await pressButton(buttonName);
    await pressRadio(optionName);
};

export const openLink = async ({ services }, path) => {
    act(() => services.links.openUrl(`aislemark://${path}`));
    await settleApp();
};

export const openTab = name => pressElement(screen.getByRole("tab", { name }));

export const enterText = async (label, text) => {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settleApp();
};

export const setConnected = async (phone, isConnected) => {
    act(() => phone.services.network.setConnected(isConnected));
    await settleApp();
};

/** Returns the app to the foreground, which starts a sync. */
export const resumeApp = async ({ services }) => {
    act(() => {
        services.appState.setActive(false);
        services.appState.setActive(true);
    });
    await settleApp();
};
