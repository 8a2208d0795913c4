import { screen } from "@testing-library/react-native";
import { buildStore, buildUser } from "../../dev/testing/factories";
import {
    openTab,
    renderSignedInApp,
    resumeApp,
} from "../../dev/testing/renderApp";
import { renderedIds } from "../../dev/testing/renderProfiler";

// A function declaration, because Jest hoists the `jest.mock` calls above the imports.
function mockWithProfiler(modulePath, getId) {
    return jest
        .requireActual("../../dev/testing/renderProfiler")
        .wrapInProfiler(jest.requireActual(modulePath).default, getId);
}

jest.mock("../Components/MetricTile", () =>
    mockWithProfiler("../Components/MetricTile", () => "tile"),
);

/** Resolves a manager's phone with one store, on which the Tickets tab covers Home. */
const renderCoveredHome = async () => {
    const phone = await renderSignedInApp({
        user: buildUser({ role: "manager" }),
        records: { stores: [buildStore()] },
    });
    await openTab("Tickets");
    renderedIds.clear();
    return phone;
};

const pullSecondStore = async phone => {
    phone.server.putRecords({ stores: [buildStore()] });
    await resumeApp(phone);
};

const spyOnOverviewRequests = ({ server }) => {
    const interceptRequest = jest.fn((request, respond) => respond(request));
    server.setInterceptor("/overview", interceptRequest);
    return interceptRequest;
};

describe("a covered screen", () => {
    it("does not render when its records change", async () => {
        const phone = await renderCoveredHome();

        await pullSecondStore(phone);

        expect(renderedIds).not.toContain("tile");
    });

    it("shows the change when it regains the focus", async () => {
        const phone = await renderCoveredHome();
        await pullSecondStore(phone);

        await openTab("Home");

        expect(
            screen.getByRole("button", { name: /2.*stores|stores.*2/i }),
        ).toBeOnTheScreen();
    });

    it("sends no request after a pull", async () => {
        const phone = await renderCoveredHome();
        const interceptRequest = spyOnOverviewRequests(phone);

        await resumeApp(phone);

        expect(interceptRequest).not.toHaveBeenCalled();
    });

    it("sends one request for several pulls when it regains the focus", async () => {
        const phone = await renderCoveredHome();
        const interceptRequest = spyOnOverviewRequests(phone);
        await resumeApp(phone);
        await resumeApp(phone);

        await openTab("Home");

        expect(interceptRequest).toHaveBeenCalledTimes(1);
    });
});
