import { screen } from "@testing-library/react-native";
import { buildUser } from "../../../dev/testing/factories";
import {
    enterText,
    getButton,
    pressButton,
    pressRadio,
    resumeApp,
    selectOption,
    setConnected,
} from "../../../dev/testing/renderApp";
import {
    listServerTickets,
    manager,
    otherResolver,
    raiser,
    renderTicketDetail,
    resolver,
    takePhoto,
} from "../../../dev/testing/ticketScenario";

const NOTE = "Replaced both tubes.";
const IN_PROGRESS = { status: "in_progress", assigneeId: resolver.id };
const RESOLVED = {
    ...IN_PROGRESS,
    status: "resolved",
    resolvedAt: new Date().toISOString(),
};

const pressMenuAction = async name => {
    await pressButton("More actions");
    await pressButton(name);
};

const enterResolution = async () => {
    await pressButton("Resolve");
    await enterText("Resolution note", NOTE);
    await takePhoto();
};

const postComment = async text => {
    await pressButton("Comment");
    await enterText("Comment", text);
    await pressButton("Post comment");
};

const reassignOnServer = phone => {
    const [ticket] = listServerTickets(phone);
    const at = new Date().toISOString();
    const assigneeId = otherResolver.id;
    const event = {
        id: "reassignment",
        type: "assignment",
        userId: manager.id,
        assigneeId,
        at,
        receivedAt: at,
    };
    phone.server.putRecords({
        tickets: [{ ...ticket, assigneeId, events: [event] }],
    });
};

it("sends a take, a start and a resolve that were made offline", async () => {
    const phone = await renderTicketDetail(resolver);
    await setConnected(phone, false);
    await pressButton("Take ticket");
    await pressButton("Start work");
    await enterResolution();
    await pressButton("Mark as resolved");

    await setConnected(phone, true);

    expect(listServerTickets(phone)).toMatchObject([
        { status: "resolved", assigneeId: resolver.id, resolutionNote: NOTE },
    ]);
});

it("sends both of two comments that were made offline", async () => {
    const phone = await renderTicketDetail(raiser);
    await setConnected(phone, false);
    await postComment("First.");
    await postComment("Second.");

    await setConnected(phone, true);

    expect(listServerTickets(phone)[0].events).toMatchObject([
        { text: "First." },
        { text: "Second." },
    ]);
});

it("lets a manager assign the ticket", async () => {
    const phone = await renderTicketDetail(manager);

    await selectOption("Choose someone", resolver.name);

    expect(listServerTickets(phone)).toMatchObject([
        { assigneeId: resolver.id },
    ]);
    expect(screen.getByText("Assigned to Arun Kumar")).toBeOnTheScreen();
});

it("offers Assign as a manager's primary action on an unassigned ticket", async () => {
    const phone = await renderTicketDetail(manager);

    await selectOption("Assign", resolver.name);

    expect(listServerTickets(phone)).toMatchObject([
        { assigneeId: resolver.id },
    ]);
});

it("lets a manager start an unassigned ticket from the menu", async () => {
    const phone = await renderTicketDetail(manager);

    await pressMenuAction("Start work");

    expect(listServerTickets(phone)).toMatchObject([
        { status: "in_progress", assigneeId: null },
    ]);
});

it("lets the assignee unassign themselves", async () => {
    const phone = await renderTicketDetail(resolver, IN_PROGRESS);

    await pressMenuAction("Unassign");

    expect(listServerTickets(phone)).toMatchObject([{ assigneeId: null }]);
});

it("does not offer Resolve to the raiser", async () => {
    await renderTicketDetail(raiser, IN_PROGRESS);

    expect(getButton("Comment")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Resolve" })).toBeNull();
});

it("sends only the edited fields", async () => {
    const phone = await renderTicketDetail(raiser);
    await pressMenuAction("Edit");

    await pressRadio("High");
    await pressButton("Save ticket");

    expect(listServerTickets(phone)[0].events[0].changes).toEqual({
        priority: "high",
    });
});

it("lets the raiser close a resolved ticket", async () => {
    const phone = await renderTicketDetail(raiser, RESOLVED);

    await pressButton("Close ticket");
    await pressButton("Yes, close it");

    expect(listServerTickets(phone)).toMatchObject([{ status: "closed" }]);
});

it("lets the raiser reopen a resolved ticket", async () => {
    const phone = await renderTicketDetail(raiser, RESOLVED);

    await pressButton("Reopen");
    await pressButton("Reopen ticket");

    expect(listServerTickets(phone)).toMatchObject([{ status: "in_progress" }]);
    expect(
        screen.getByText("Priya Raman reopened this ticket"),
    ).toBeOnTheScreen();
});

it("lets the raiser archive an open ticket with a reason", async () => {
    const phone = await renderTicketDetail(raiser);
    await pressMenuAction("Archive");

    await enterText("Reason", "Raised twice.");
    await pressButton("Archive ticket");

    expect(listServerTickets(phone)).toMatchObject([
        { status: "open", archiveReason: "Raised twice." },
    ]);
});

it("keeps a note that is being typed when the ticket is reassigned", async () => {
    const phone = await renderTicketDetail(resolver, IN_PROGRESS);
    await enterResolution();

    reassignOnServer(phone);
    await resumeApp(phone);

    expect(screen.getByLabelText("Resolution note")).toHaveDisplayValue(NOTE);
});

it("lets a manager repeat a conflicted resolve with the kept note", async () => {
    const phone = await renderTicketDetail(
        buildUser({ role: "manager" }),
        IN_PROGRESS,
    );
    await enterResolution();
    reassignOnServer(phone);
    await pressButton("Mark as resolved");

    await pressButton("Try again");
    await pressButton("Mark as resolved");

    expect(listServerTickets(phone)).toMatchObject([
        { status: "resolved", resolutionNote: NOTE },
    ]);
});

describe("when the ticket is reassigned while a resolve is queued", () => {
    let phone;

    beforeEach(async () => {
        phone = await renderTicketDetail(resolver, IN_PROGRESS);
        await setConnected(phone, false);
        await enterResolution();
        await pressButton("Mark as resolved");
        reassignOnServer(phone);
    });

    it("explains the conflict", async () => {
        await setConnected(phone, true);

        expect(
            screen.getByText(
                "Meera Krishnan changed this ticket first. It is now in progress and assigned to Imran Sheikh.",
            ),
        ).toBeOnTheScreen();
    });

    it("posts the kept note and photo as a comment", async () => {
        await setConnected(phone, true);

        await pressButton("Post as comment");
        await pressButton("Post comment");

        expect(listServerTickets(phone)[0].events.at(-1)).toMatchObject({
            type: "comment",
            text: NOTE,
            photoIds: [expect.any(String)],
        });
        expect(screen.queryByText(/wasn't applied/)).toBeNull();
    });

    it("still sends a comment that is queued behind the resolve", async () => {
        await postComment("The invoice is with the store manager.");

        await setConnected(phone, true);

        expect(listServerTickets(phone)[0].events.at(-1).type).toBe("comment");
    });
});

it("explains one conflict once for all the updates that it fails", async () => {
    const phone = await renderTicketDetail(resolver, {
        assigneeId: resolver.id,
    });
    await setConnected(phone, false);
    await pressButton("Start work");
    await enterResolution();
    await pressButton("Mark as resolved");
    reassignOnServer(phone);

    await setConnected(phone, true);

    expect(screen.getByText(/n't applied$/)).toHaveTextContent(
        "“Start work” and “Resolve” weren't applied",
    );
});
