import { screen } from "@testing-library/react-native";
import {
    addComment,
    addPhoto,
    answerQuestion,
    auditor,
    getQuestion,
    renderAnsweredRun,
    renderAuditApp,
    startAudit,
    store,
    template,
} from "../../../dev/testing/auditScenario";
import { buildTicket, buildUser } from "../../../dev/testing/factories";
import {
    getButton,
    pressButton,
    resumeApp,
    selectOption,
    setConnected,
} from "../../../dev/testing/renderApp";
import { listServerTickets } from "../../../dev/testing/ticketScenario";

const [, question] = template.categories[0].questions;

const raiseTicket = async () => {
    await pressButton("Raise ticket");
    await selectOption("Category: Choose", "Other");
    await pressButton("Raise ticket");
};

it("sends a ticket prefilled from the finding before the audit is submitted", async () => {
    const phone = await renderAnsweredRun();
    await addComment(2, "Oil has been spilt in aisle 3.");
    await addPhoto(2);

    await raiseTicket();

    expect(listServerTickets(phone)).toMatchObject([
        {
            storeId: store.id,
            questionId: question.id,
            questionText: question.text,
            description: "Oil has been spilt in aisle 3.",
            photoIds: [expect.any(String)],
        },
    ]);
});

it("links the finding to its ticket, and the ticket back to the draft", async () => {
    await renderAnsweredRun();
    await raiseTicket();

    await pressButton("Ticket #1");
    await pressButton(/^Daily standards, /);

    expect(getQuestion(2).getByText(/From this audit/)).toBeOnTheScreen();
});

it("omits the link to a draft after the audits module is removed", async () => {
    const phone = await renderAnsweredRun();
    await raiseTicket();
    await pressButton("Ticket #1");

    phone.server.putUser({ ...auditor, modules: ["tickets"] });
    await resumeApp(phone);

    expect(screen.getByText("Finding")).toBeOnTheScreen();
    expect(screen.queryByText("From audit")).toBeNull();
});

it("raises a ticket from the summary of an audit that is still queued", async () => {
    const phone = await renderAnsweredRun();
    await setConnected(phone, false);
    await pressButton("Submit");

    await raiseTicket();
    await setConnected(phone, true);

    const [audit] = phone.server.database.getRecords("audits");
    expect(listServerTickets(phone)).toMatchObject([
        { auditId: audit.id, description: `Failed check: ${question.text}` },
    ]);
});

it("shows another user's open ticket for the question first", async () => {
    const { server } = await renderAuditApp();
    server.putRecords({
        tickets: [
            buildTicket({
                raiser: buildUser(),
                store,
                questionId: question.id,
            }),
        ],
    });
    await startAudit();

    await answerQuestion(2, "No");

    expect(getQuestion(2).getByText(/Already raised/)).toBeOnTheScreen();
    expect(getButton("Raise another ticket")).toBeOnTheScreen();
});

it("offers no ticket to an auditor without the tickets module", async () => {
    await renderAnsweredRun({
        user: { ...auditor, modules: ["visits", "audits"] },
    });

    expect(screen.queryByRole("button", { name: "Raise ticket" })).toBeNull();
});
