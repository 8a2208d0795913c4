import { createSessionController } from "../../src/Session/sessionController";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFakeServer } from "../fakes/server/createFakeServer";
import { buildOrganisationSettings, buildUser } from "./factories";

const openControllers = [];

afterEach(() =>
    Promise.all(
        openControllers
            .splice(0)
            .map(controller => controller.suspendSession()),
    ),
);

/** Creates a fake server that has `user`, `otherUsers` and `records`, and the services of a phone. */
export const createTestPhone = ({
    user = buildUser(),
    otherUsers = [],
    records = {},
    serviceOverrides,
} = {}) => {
    const server = createFakeServer();
    server.putRecords({
        organisationSettings: [buildOrganisationSettings()],
        ...records,
    });
    [user, ...otherUsers].forEach(server.putUser);
    return {
        server,
        user,
        services: createFakeServices({
            fetch: server.fetch,
            ...serviceOverrides,
        }),
    };
};

/** Starts the app's data layers without its screens. They stop when the test ends. */
export const startController = async ({ services }) => {
    const controller = createSessionController(services);
    openControllers.push(controller);
    await controller.restoreSession();
    return controller;
};

/** Signs `user` in on `phone`, and resolves `{ controller, session }` after the first sync. */
export const signInAndSync = async (
    phone,
    { email, password } = phone.user,
) => {
    const controller = await startController(phone);
    await controller.signIn({ email, password });
    const { session } = controller.store.getState();
    await session.syncEngine.requestSync();
    return { controller, session };
};
