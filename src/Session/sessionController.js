import { postLogin, postLogout, postPasswordReset } from "../Api/auth";
import { createHttpClient } from "../Api/httpClient";
import { createSessionStore } from "../State/sessionStore";
import { createAccountStorage } from "../Storage/accountStorage";
import { closeSession, createSession } from "./createSession";
import { keepProfileCurrent } from "./keepProfileCurrent";

/** Signs users in and out, and publishes the current session in `store`. */
export const createSessionController = services => {
    const accountStorage = createAccountStorage(services);
    const store = createSessionStore({
        serverUrl: services.config.defaultServerUrl,
    });
    let sessionToken = null;

    const createClient = token =>
        createHttpClient({
            fetch: services.fetch,
            serverUrl: store.getState().serverUrl,
            token,
        });

    const endSession = async status => {
        const { session } = store.getState();
        store.setState({ status, session: null });
        if (session) {
            await closeSession(session);
        }
    };

    // If the keychain fails, the next start gets the same 401 and removes the token then.
    const expireSession = () =>
        Promise.allSettled([
            endSession("expired"),
            accountStorage.removeToken(),
        ]);

    const openSession = async ({ serverUrl, user, token }) => {
        const session = await createSession({
            services,
            serverUrl,
            userId: user.id,
            token,
            onUnauthenticated: expireSession,
        });
        keepProfileCurrent(session, {
            getUser: () => store.getState().user,
            saveUser: async currentUser => {
                store.setState({ user: currentUser });
                await accountStorage.saveAccount({
                    serverUrl,
                    user: currentUser,
                });
            },
        });
        sessionToken = token;
        store.setState({ status: "signedIn", serverUrl, user, session });
    };

    /** Opens the cached session, if there is one, with no request. */
    const restoreSession = async () => {
        try {
            const account = await accountStorage.loadAccount();
            if (account?.token) {
                await openSession(account);
            } else {
                store.setState(state => ({
                    status: "signedOut",
                    serverUrl: account?.serverUrl ?? state.serverUrl,
                }));
            }
        } catch (restoreError) {
            store.setState({ status: "restoreFailed", restoreError });
        }
    };

    const authenticateUser = async (postCredentials, credentials) => {
        const { serverUrl } = store.getState();
        const account = {
            serverUrl,
            ...(await postCredentials(createClient(), credentials)),
        };
        await accountStorage.saveAccount(account);
        await accountStorage.saveToken(account);
        await openSession(account);
    };

    const signOut = async () => {
        await accountStorage.removeToken();
        await endSession("signedOut");
        // After a failure, the next sign-out removes them.
        services.files.removeSharedFiles().catch(() => {});
        // Signing out must work offline; the server's session then expires by itself.
        postLogout(createClient(sessionToken)).catch(() => {});
    };

    return {
        store,
        restoreSession,
        signIn: credentials => authenticateUser(postLogin, credentials),
        signInWithCode: credentials =>
            authenticateUser(postPasswordReset, credentials),
        signOut,
        setServerUrl: serverUrl => store.setState({ serverUrl }),
        createAnonymousClient: () => createClient(),
        suspendSession: () => endSession("restoring"),
    };
};
