import { AppError } from "../../../src/Domain/AppError";
import { assertAccepted, createApiError } from "./apiErrors";
import { createFakeDatabase } from "./fakeDatabase";
import { ROUTES } from "./routes";

const SLOW_RESPONSE_DELAY_MS = 3000;

const delayResponse = ({ signal }) =>
    new Promise((resolve, reject) => {
        setTimeout(resolve, SLOW_RESPONSE_DELAY_MS);
        signal.addEventListener("abort", () => reject(signal.reason));
    });

const routeRequest = async (request, state) => {
    const { pathname, searchParams } = new URL(request.url);
    const route = ROUTES.find(
        ({ method, pattern }) =>
            method === request.method && pattern.test(pathname),
    );
    assertAccepted(route, 404, "not_found");
    const token = request.headers.get("Authorization")?.replace("Bearer ", "");
    const user = state.database.getRecord(
        "userAccounts",
        state.userIdsByToken.get(token),
    );
    if (!route.allowsAnonymous && !user?.active) {
        throw createApiError(401, "unauthenticated");
    }
    if (
        state.mode === "refusing" &&
        ["/outbox", "/photos"].includes(pathname)
    ) {
        throw createApiError(422, "validation_failed");
    }
    const params = route.pattern.exec(pathname).groups;
    const result = await route.handleRequest({
        request,
        params,
        query: searchParams,
        state,
        user,
        token,
    });
    return result instanceof Response ? result : Response.json(result);
};

const renderError = error => {
    if (!(error instanceof AppError)) {
        console.error(error);
        return Response.json(
            { code: "internal_server_error", message: error.message },
            { status: 500 },
        );
    }
    const { code, message, details, status } = error;
    return Response.json({ code, message, details }, { status });
};

/** Creates an in-memory server for one organisation. contract/ keeps it equal to the real one. */
export const createFakeServer = () => {
    const database = createFakeDatabase();
    const state = {
        mode: "online",
        database,
        changedIdsByItemId: new Map(),
        passwordsByUserId: new Map(),
        photoFilesById: new Map(),
        pushTokensByUserId: new Map(),
        uploaderIdsByPhotoId: new Map(),
        userIdsByToken: new Map(),
    };
    const interceptorsByPath = new Map();

    const respond = request => routeRequest(request, state).catch(renderError);

    const fetch = async request => {
        if (state.mode === "offline") {
            throw new TypeError("Network request failed");
        }
        if (state.mode === "slow") {
            await delayResponse(request);
        }
        const interceptRequest = interceptorsByPath.get(
            new URL(request.url).pathname,
        );
        return interceptRequest
            ? interceptRequest(request, respond)
            : respond(request);
    };

    /** Adds or replaces records, given as `{ collection: [record] }`. */
    const putRecords = records => database.writeChanges({ records });

    return {
        fetch,
        database,
        photoFilesById: state.photoFilesById,
        pushTokensByUserId: state.pushTokensByUserId,
        putRecords,
        /** Adds or replaces the user with this profile and `password`. */
        putUser: ({ password, ...account }) => {
            const { id, name, role, active, emailAlertsEnabled } = account;
            state.passwordsByUserId.set(id, password);
            putRecords({
                users: [{ id, name, role, active }],
                userAccounts: [account],
                alertPreferences: [{ id, emailAlertsEnabled }],
            });
        },
        revokeSessions: () => state.userIdsByToken.clear(),
        /** `mode` is "online", "slow", "offline" or "refusing". */
        setMode: mode => {
            state.mode = mode;
        },
        /** Answers `path` with `interceptRequest(request, respond)`; `null` ends it. */
        setInterceptor: (path, interceptRequest) =>
            interceptorsByPath.set(path, interceptRequest),
    };
};
