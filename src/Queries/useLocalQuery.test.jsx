import { NavigationContext } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { buildStore } from "../../dev/testing/factories";
import { settleApp } from "../../dev/testing/renderApp";
import { createTestPhone, signInAndSync } from "../../dev/testing/testPhone";
import { SessionContext } from "./session";
import { useLocalRecord } from "./useLocalQuery";

const store = buildStore({ name: "Station Road" });

const openSession = async () =>
    (await signInAndSync(createTestPhone({ records: { stores: [store] } })))
        .session;

/** Resolves an array that receives the store's name on each render. */
const renderStoreName = async (session, { isFocused }) => {
    const navigation = { isFocused: () => isFocused };
    const wrapper = ({ children }) => (
        <SessionContext value={session}>
            <QueryClientProvider client={session.queryClient}>
                <NavigationContext value={navigation}>
                    {children}
                </NavigationContext>
            </QueryClientProvider>
        </SessionContext>
    );
    const renderedNames = [];
    renderHook(
        () => renderedNames.push(useLocalRecord("stores", store.id).data?.name),
        { wrapper },
    );
    await settleApp();
    return renderedNames;
};

const patchStore = async ({ database }, values) => {
    await database.patchRecords("stores", [store.id], values);
    await settleApp();
};

describe("useLocalQuery", () => {
    it("does not render again when a write leaves the result equal", async () => {
        const session = await openSession();
        const renderedNames = await renderStoreName(session, {
            isFocused: true,
        });

        await patchStore(session, { name: "Station Road" });

        expect(renderedNames).toEqual([undefined, "Station Road"]);
    });

    it("never gives a new screen the outdated result of a covered screen", async () => {
        const session = await openSession();
        await renderStoreName(session, { isFocused: false });
        await patchStore(session, { name: "Market Square" });

        const renderedNames = await renderStoreName(session, {
            isFocused: true,
        });

        expect(renderedNames).toEqual([undefined, "Market Square"]);
    });
});
