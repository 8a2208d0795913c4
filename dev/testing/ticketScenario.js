import { buildStore, buildTicket, buildUser } from "./factories";
import { openTab, pressButton, renderSignedInApp } from "./renderApp";

export const raiser = buildUser();
export const resolver = buildUser({ role: "resolver", name: "Arun Kumar" });
export const otherResolver = buildUser({
    role: "resolver",
    name: "Imran Sheikh",
});
export const manager = buildUser({ role: "manager", name: "Meera Krishnan" });
export const store = buildStore();

export const buildStoreTicket = overrides =>
    buildTicket({ raiser, store, ...overrides });

/** Resolves the phone of `user` with Home open. */
export const renderTicketApp = (user, tickets = []) =>
    renderSignedInApp({
        user,
        otherUsers: [raiser, resolver, otherResolver, manager],
        records: { stores: [store], tickets },
    });

export const renderTicketsTab = async (user, tickets) => {
    const phone = await renderTicketApp(user, tickets);
    await openTab("Tickets");
    return phone;
};

/** Resolves the phone of `user` with the detail of the organisation's only ticket open. */
export const renderTicketDetail = async (user, overrides) => {
    const ticket = buildStoreTicket(overrides);
    const phone = await renderTicketsTab(user, [ticket]);
    await pressButton(ticket.description);
    return phone;
};

export const takePhoto = async () => {
    await pressButton("Add photo");
    await pressButton("Take photo");
};

export const listServerTickets = ({ server }) =>
    server.database.getRecords("tickets");
