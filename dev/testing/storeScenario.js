import { buildStore, buildUser } from "./factories";
import { pressButton, renderSignedInApp } from "./renderApp";

export const activeStore = buildStore({
    name: "Temple Street",
    code: "MDU-1",
    region: "North",
});
const otherStore = buildStore({
    name: "Airport Road",
    code: "MDU-2",
    region: "South",
});
export const inactiveStore = buildStore({
    name: "Old Town",
    code: "MDU-3",
    active: false,
});

/** Resolves a manager's phone with the store list open. */
export const openStoreList = async ({ records, ...options } = {}) => {
    const phone = await renderSignedInApp({
        user: buildUser({ role: "manager", name: "Meena Iyer" }),
        records: {
            stores: [activeStore, otherStore, inactiveStore],
            ...records,
        },
        ...options,
    });
    await pressButton(/^Stores: /);
    return phone;
};
