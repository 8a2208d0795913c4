import { fireEvent, screen } from "@testing-library/react-native";
import {
    addPhoto,
    answerQuestion,
    getQuestion,
    listServerAudits,
    pressQuestionButton,
    renderAnsweredRun,
    renderAuditApp,
    startAudit,
    template,
} from "../../../../dev/testing/auditScenario";
import { buildTemplate } from "../../../../dev/testing/factories";
import {
    getButton,
    getHeading,
    pressButton,
    pressElement,
    restartApp,
    resumeApp,
    setConnected,
    settleApp,
} from "../../../../dev/testing/renderApp";
import {
    createErrorResponse,
    waitForAbort,
} from "../../../../dev/testing/syncScenario";

it("shows the summary of an audit that is waiting to sync", async () => {
    await setConnected(await renderAnsweredRun(), false);

    await pressButton("Submit");

    expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();
    expect(getHeading("Minor findings")).toBeOnTheScreen();
});

it("returns to the tabs when Done is tapped after the submission", async () => {
    await renderAnsweredRun();
    await pressButton("Submit");

    await pressButton("Done");

    expect(getHeading(/^Hello/)).toBeOnTheScreen();
});

it("queues one outbox item when Submit is tapped twice", async () => {
    await setConnected(await renderAnsweredRun(), false);
    const button = getButton("Submit");

    fireEvent.press(button);
    await pressElement(button);
    await pressButton("Open Sync center");

    expect(screen.getByText("1 change to send")).toBeOnTheScreen();
});

it("uploads the same image once for each of two questions", async () => {
    const phone = await renderAnsweredRun();
    await addPhoto(1);
    await addPhoto(2);

    await pressButton("Submit");
    await settleApp();

    const photoIds = listServerAudits(phone)[0].answers.flatMap(
        answer => answer.photoIds,
    );
    expect(photoIds).toHaveLength(2);
    expect([...phone.server.photoFilesById.keys()].sort()).toEqual(
        photoIds.sort(),
    );
});

it("scores a version 1 draft against version 1 after version 2 is published", async () => {
    const phone = await renderAnsweredRun();
    phone.server.putRecords({
        templates: [buildTemplate({ familyId: template.familyId, version: 2 })],
    });
    await restartApp(phone);

    await pressButton("Continue audit");
    await pressButton("Submit");

    expect(listServerAudits(phone)).toMatchObject([
        { templateVersion: 1, scorePct: 50 },
    ]);
});

it("keeps a draft submittable after a pull removes its reassigned visit", async () => {
    const phone = await renderAnsweredRun();
    const [visit] = phone.server.database.getRecords("visits");
    phone.server.database.writeChanges({ removedIds: { visits: [visit.id] } });
    await resumeApp(phone);
    await setConnected(phone, false);
    await restartApp(phone);

    await pressButton(/Draft · 2 of 2 answered/);
    await pressButton("Submit");

    expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();
});

it("labels a draft that is submitted on a later day as late", async () => {
    const phone = await renderAnsweredRun();
    await setConnected(phone, false);
    jest.setSystemTime(
        Date.parse(phone.server.database.getRecords("visits")[0].endsAt),
    );

    await pressButton("Submit");

    expect(screen.getByText("Late")).toBeOnTheScreen();
});

const submitAuditAfterOfflineCheckIn = async () => {
    const phone = await renderAuditApp();
    await setConnected(phone, false);
    await startAudit();
    await answerQuestion(1, "Yes");
    await answerQuestion(2, "Yes");
    await pressButton("Submit");
    return phone;
};

it("shows an audit as not sent when its check-in is refused", async () => {
    const phone = await submitAuditAfterOfflineCheckIn();
    phone.server.setMode("refusing");

    await setConnected(phone, true);

    expect(screen.getByText("Couldn't be sent")).toBeOnTheScreen();
});

it("sends an offline check-in before its audit", async () => {
    const phone = await submitAuditAfterOfflineCheckIn();

    await setConnected(phone, true);

    expect(listServerAudits(phone)).toMatchObject([{ status: "submitted" }]);
    expect(screen.queryByText("Waiting to sync")).toBeNull();
});

it("uploads a photo again when the server reports its ID as unknown", async () => {
    const phone = await renderAnsweredRun();
    const { server } = phone;
    await addPhoto(1);
    server.setInterceptor("/outbox", (request, respond) => {
        server.photoFilesById.clear();
        server.setInterceptor("/outbox", null);
        return respond(request);
    });

    await pressButton("Submit");
    await settleApp();

    expect(listServerAudits(phone)[0].answers[0].photoIds).toEqual([
        ...server.photoFilesById.keys(),
    ]);
});

it("lets the user replace a photo whose file is missing and submit again", async () => {
    const phone = await renderAnsweredRun();
    const { files } = phone.services;
    await addPhoto(2);
    await files.removeFile(files.listPaths()[0]);
    await pressButton("Submit");

    await pressButton("Open Sync center");
    await pressButton("Correct");
    expect(
        getQuestion(2).getByText(
            /Photo 1: The photo is no longer on this phone/,
        ),
    ).toBeOnTheScreen();
    await pressQuestionButton(2, "Photo 1, upload failed");
    await pressButton("Remove photo");
    await pressButton("Remove");
    await addPhoto(2);
    await pressButton("Submit");
    await settleApp();

    expect(listServerAudits(phone)[0].answers[1].photoIds).toHaveLength(1);
    expect(phone.server.photoFilesById.size).toBe(1);
});

it("reopens a refused audit with its answers and the reason", async () => {
    const { server } = await renderAnsweredRun();
    server.setInterceptor("/outbox", () =>
        Response.json({ code: "check_in_required" }, { status: 422 }),
    );
    await pressButton("Submit");
    expect(screen.getByText("Couldn't be sent")).toBeOnTheScreen();

    await pressButton("Open Sync center");
    await pressButton("Correct");

    expect(screen.getByText(/needs a successful check-in/)).toBeOnTheScreen();
    expect(getQuestion(2).getByRole("radio", { name: "No" })).toBeChecked();
});

it("uploads a refused photo again with the corrected submission", async () => {
    const phone = await renderAnsweredRun();
    await addPhoto(1);
    phone.server.setMode("refusing");
    await pressButton("Submit");
    await pressButton("Open Sync center");
    await pressButton("Correct");
    phone.server.setMode("online");

    await pressButton("Submit");
    await settleApp();

    expect(listServerAudits(phone)).toHaveLength(1);
});

it.each([
    ["HTTP 400", () => createErrorResponse(400), "1 failed"],
    ["HTTP 500", () => createErrorResponse(500), "1 to sync"],
    ["a timeout", waitForAbort, "1 to sync"],
])(
    "keeps an audit and its photo across a restart after %s",
    async (_, interceptRequest, expectedStatus) => {
        const phone = await renderAnsweredRun();
        await addPhoto(1);
        phone.server.setInterceptor("/outbox", interceptRequest);

        await pressButton("Submit");
        await settleApp(30_000);
        await restartApp(phone);

        expect(getButton(`Sync center: ${expectedStatus}`)).toBeOnTheScreen();
        expect(phone.services.files.listPaths()).toHaveLength(1);
    },
);
