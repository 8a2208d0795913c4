import { screen } from "@testing-library/react-native";
import {
    addPhoto,
    auditor,
    renderAnsweredRun,
    renderAuditApp,
    store,
    template,
} from "../../../../dev/testing/auditScenario";
import { buildAnswer, buildAudit } from "../../../../dev/testing/factories";
import {
    openLink,
    pressButton,
    setConnected,
} from "../../../../dev/testing/renderApp";

const SERVER_PHOTO_URI = `data:image/jpeg;base64,${btoa("server photo")}`;

/** The audit has two photos that are not on the phone. The server has only the second. */
const renderSyncedAudit = async () => {
    const answers = template.categories[0].questions.map((question, index) =>
        buildAnswer(question, { photoIds: [`photo-${index}`] }),
    );
    const audit = buildAudit({ auditor, store, template, answers });
    const phone = await renderAuditApp({ audits: [audit] });
    phone.server.photoFilesById.set("photo-1", "server photo");
    await openLink(phone, `audits/${audit.id}`);
    return phone;
};

const shareReport = async ({ services }) => {
    await pressButton("Share PDF report");
    return services.share.sharedFiles[0].content.toString();
};

it("shares an audit in the outbox, with its photo, while offline", async () => {
    const phone = await renderAnsweredRun();
    await setConnected(phone, false);
    await addPhoto(2);
    await pressButton("Submit");

    const source = await shareReport(phone);

    expect(source).toContain("Not synced yet");
    expect(source).toContain("data:image/jpeg;base64,");
});

it("downloads a photo after another one returns 404", async () => {
    const source = await shareReport(await renderSyncedAudit());

    expect(source).toContain(SERVER_PHOTO_URI);
    expect(source.match(/Photo not available/g)).toHaveLength(1);
});

it("stops downloading after a network error", async () => {
    const phone = await renderSyncedAudit();
    const downloadFile = jest.spyOn(phone.services.files, "downloadFile");
    await setConnected(phone, false);

    const source = await shareReport(phone);

    expect(downloadFile).toHaveBeenCalledTimes(1);
    expect(source).toContain("2 photos couldn&#39;t be included");
});

it("removes every temporary file except the PDF", async () => {
    const phone = await renderSyncedAudit();

    await shareReport(phone);

    expect(phone.services.files.listTemporaryUris()).toEqual([
        expect.stringMatching(/\.pdf$/),
    ]);
});

it("shows an error when the PDF conversion fails", async () => {
    const { services } = await renderSyncedAudit();
    jest.spyOn(services.pdf, "createPdf").mockRejectedValue(
        new Error("ENOSPC"),
    );

    await pressButton("Share PDF report");

    expect(screen.getByText(/Couldn't make the report/)).toBeOnTheScreen();
});
