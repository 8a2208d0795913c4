import { screen } from "@testing-library/react-native";
import {
    buildStore,
    buildTemplate,
    buildTicket,
    buildUser,
    buildVisit,
} from "../../../../dev/testing/factories";
import {
    enterText,
    getButton,
    pressButton,
    renderSignedInApp,
    restartApp,
    resumeApp,
    selectOption,
    setConnected,
} from "../../../../dev/testing/renderApp";

const manager = buildUser({ role: "manager", name: "Maya Menon" });
const admin = buildUser({ role: "admin", name: "Asha Rao" });
const auditor = buildUser({ name: "Karthik Iyer" });
const resolver = buildUser({ role: "resolver", name: "Ravi Kumar" });
const store = buildStore();

const openUserList = async ({ user = manager, records } = {}) => {
    const phone = await renderSignedInApp({
        user,
        otherUsers: [manager, admin, auditor, resolver],
        records,
    });
    await pressButton("Users: 4");
    return phone;
};

const getServerAccount = ({ server }, email) =>
    server.database
        .getRecords("userAccounts")
        .find(account => account.email === email);

const submitInvitation = async email => {
    await pressButton("Invite user");
    await enterText("Name", "Meena Das");
    await enterText("E-mail", email);
    await pressButton("Send invitation");
};

const openAuditorForm = async () => {
    await pressButton(/Karthik Iyer/);
    await pressButton("Edit user");
};

const deactivateAuditor = async () => {
    await pressButton(/Karthik Iyer/);
    await pressButton(/Deactivate user/);
    await pressButton("Deactivate");
};

describe("the list", () => {
    it("filters by role", async () => {
        await openUserList();

        await selectOption("Role: All roles", /Maintenance resolver/);

        expect(screen.getByText("Ravi Kumar")).toBeOnTheScreen();
        expect(screen.queryByText("Karthik Iyer")).toBeNull();
    });

    it("keeps the last sync times for offline use", async () => {
        const phone = await renderSignedInApp({ user: manager });
        const syncTimesByUserId = { [manager.id]: "2020-03-04T12:00:00" };
        phone.server.setInterceptor("/users/sync-times", () =>
            Response.json({ syncTimesByUserId }),
        );
        await pressButton("Users: 1");
        await setConnected(phone, false);

        await restartApp(phone);
        await pressButton("Users: 1");

        expect(screen.getByText(/Last sync: 4 Mar 2020/)).toBeOnTheScreen();
    });

    it("finds a user by e-mail", async () => {
        await openUserList();

        await enterText("Search name or e-mail", auditor.email);

        expect(screen.getByText("Karthik Iyer")).toBeOnTheScreen();
        expect(screen.getByText("1 person")).toBeOnTheScreen();
    });
});

describe("an invitation", () => {
    it("is queued offline and sent on reconnect", async () => {
        const phone = await openUserList();
        await setConnected(phone, false);
        await submitInvitation(" Meena@Example.com ");

        await setConnected(phone, true);

        expect(getServerAccount(phone, "meena@example.com")).toMatchObject({
            role: "auditor",
            isInvited: true,
        });
    });

    it("names the colleague who has the address", async () => {
        await openUserList();

        await submitInvitation(auditor.email);

        expect(
            screen.getByText("Karthik Iyer already has this e-mail."),
        ).toBeOnTheScreen();
    });

    it("replaces its confirmation when the server refuses it", async () => {
        const { server } = await openUserList();
        server.setMode("refusing");

        await submitInvitation("meena@example.com");

        expect(screen.getByText(/didn't go through/)).toBeOnTheScreen();
    });

    it("can be corrected after the server refuses it", async () => {
        const phone = await openUserList();
        phone.server.setMode("refusing");
        await submitInvitation("mena@example.com");
        phone.server.setMode("online");

        await pressButton("Review");
        await enterText("E-mail", "meena@example.com");
        await pressButton("Send invitation");

        expect(getServerAccount(phone, "meena@example.com").name).toBe(
            "Meena Das",
        );
        expect(screen.queryByText(/Not saved/)).toBeNull();
    });
});

describe("an edit", () => {
    it("applies the default modules of a new role", async () => {
        const phone = await openUserList();
        await openAuditorForm();
        await selectOption("Role: Field auditor", /QC reviewer/);

        await pressButton("Save user");

        expect(getServerAccount(phone, auditor.email)).toMatchObject({
            role: "qc",
            modules: ["audits", "qc"],
        });
    });

    it("offers a manager only the three field roles", async () => {
        await openUserList();
        await openAuditorForm();

        await pressButton("Role: Field auditor");

        expect(screen.getAllByRole("radio")).toHaveLength(3);
    });

    it("of an admin is disabled for a manager", async () => {
        await openUserList();

        await pressButton(/Asha Rao/);

        expect(getButton("Edit user")).toBeDisabled();
    });

    it("keeps its baseUpdatedAt when a pull arrives under the open form", async () => {
        const phone = await openUserList();
        const { updatedAt } = getServerAccount(phone, auditor.email);
        const sentItems = [];
        phone.server.setInterceptor("/outbox", async (request, respond) => {
            sentItems.push(await request.clone().json());
            return respond(request);
        });
        await openAuditorForm();
        phone.server.putUser({ ...auditor, name: "Karthik S. Iyer" });
        await resumeApp(phone);

        await pressButton("Save user");

        expect(sentItems.at(-1).payload.baseUpdatedAt).toBe(updatedAt);
    });
});

describe("deactivation", () => {
    it("is not offered for the last admin", async () => {
        await openUserList({ user: admin });

        await pressButton(/Asha Rao/);

        expect(screen.getByText(/needs an active admin/)).toBeOnTheScreen();
        expect(
            screen.queryByRole("button", { name: /Deactivate user/ }),
        ).toBeNull();
    });

    it("offers the user's planned visits", async () => {
        const template = buildTemplate();
        const visits = [buildVisit({ assignee: auditor, store, template })];
        await openUserList({
            records: { stores: [store], templates: [template], visits },
        });

        await deactivateAuditor();

        expect(getButton(/1 open visit/)).toBeOnTheScreen();
    });

    it("reassigns the user's checked-in visit, but not their audited one", async () => {
        const colleague = buildUser({ name: "Meena Das" });
        const template = buildTemplate();
        const auditedStore = buildStore();
        const visits = [
            { store, status: "checked_in" },
            { store: auditedStore, status: "audited" },
        ].map(values => buildVisit({ assignee: auditor, template, ...values }));
        const phone = await openUserList({
            records: {
                stores: [store, auditedStore],
                templates: [template],
                visits,
            },
        });
        phone.server.putUser(colleague);
        await deactivateAuditor();

        await pressButton(/1 open visit/);
        await pressButton("Change 1 visit");
        await pressButton(/^Reassign/);
        await selectOption(/^To auditor/, "Meena Das");
        await pressButton("Reassign");

        expect(phone.server.database.getRecords("visits")).toMatchObject([
            { assigneeId: auditor.id, status: "audited" },
            { assigneeId: colleague.id, storeId: store.id, status: "planned" },
        ]);
    });

    it("reassigns the user's unresolved tickets in one step", async () => {
        const tickets = ["open", "in_progress", "resolved"].map(status =>
            buildTicket({
                raiser: manager,
                store,
                assigneeId: auditor.id,
                status,
            }),
        );
        const { server } = await openUserList({
            records: { stores: [store], tickets },
        });
        await deactivateAuditor();

        await selectOption(/2 open tickets/, /Ravi Kumar/);

        expect(
            server.database
                .getRecords("tickets")
                .map(ticket => ticket.assigneeId),
        ).toEqual([resolver.id, resolver.id, auditor.id]);
    });

    it("is reversed by Restore", async () => {
        const phone = await openUserList();
        await deactivateAuditor();

        await pressButton(/Restore user/);

        expect(getServerAccount(phone, auditor.email).active).toBe(true);
    });
});
