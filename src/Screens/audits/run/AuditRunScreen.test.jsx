import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import {
    addComment,
    addPhoto,
    answerQuestion,
    getQuestion,
    listServerAudits,
    renderAnsweredRun,
    renderAuditApp,
    renderAuditRun,
    startAudit,
    store,
    template,
} from "../../../../dev/testing/auditScenario";
import {
    buildAudit,
    buildCategory,
    buildQuestion,
    buildTemplate,
    buildUser,
} from "../../../../dev/testing/factories";
import {
    getButton,
    getHeading,
    pressButton,
    restartApp,
    setConnected,
} from "../../../../dev/testing/renderApp";
import { DAY_MS } from "../../../Config/durations";

const twoPageTemplate = buildTemplate({
    categories: [
        buildCategory({ name: "Safety" }),
        buildCategory({ name: "Checkout", questions: [buildQuestion()] }),
    ],
});

it("starts from the latest published version of the visit's questionnaire", async () => {
    const { familyId } = template;
    await renderAuditRun({
        templates: [template, { ...twoPageTemplate, familyId, version: 2 }],
    });

    expect(screen.getByText("Station Road · Page 1 of 2")).toBeOnTheScreen();
});

it("resumes the visit's draft instead of creating another", async () => {
    const phone = await renderAnsweredRun();
    await restartApp(phone);

    await pressButton("Continue audit");

    expect(
        screen.getByText("2 of 2 answered · Saved on this phone"),
    ).toBeOnTheScreen();
});

it("opens and highlights the first incomplete question when Submit is blocked", async () => {
    const phone = await renderAuditRun({ templates: [twoPageTemplate] });
    await answerQuestion(1, "Yes");
    await pressButton("Next: Checkout");

    await pressButton("Submit");

    expect(
        getQuestion(2).getByText("Choose Yes, No or N/A."),
    ).toBeOnTheScreen();
    expect(getQuestion(1).queryByText("Choose Yes, No or N/A.")).toBeNull();
    expect(listServerAudits(phone)).toEqual([]);
});

describe("after the last error is corrected on an earlier page", () => {
    const correctLastError = async () => {
        const phone = await renderAuditRun({ templates: [twoPageTemplate] });
        await answerQuestion(1, "Yes");
        await pressButton("Next: Checkout");
        await answerQuestion(3, "Yes");
        await pressButton("Submit");
        await answerQuestion(2, "Yes");
        return phone;
    };

    it("does not replace Next with Submit", async () => {
        await correctLastError();

        expect(getButton("Next: Checkout")).toBeEnabled();
        expect(screen.queryByRole("button", { name: "Submit" })).toBeNull();
    });

    it("links to the page that has Submit", async () => {
        const phone = await correctLastError();

        await pressButton(/Go to the last page/);
        await pressButton("Submit");

        expect(listServerAudits(phone)).toHaveLength(1);
    });
});

it("hides the score bar and offers Done while the keyboard is open", async () => {
    await renderAuditRun();

    act(() =>
        DeviceEventEmitter.emit("keyboardDidShow", {
            endCoordinates: { screenY: 500 },
        }),
    );

    expect(screen.queryByLabelText("Score")).toBeNull();
    expect(getButton("Done")).toBeOnTheScreen();
});

it("blocks Submit on a comment over the limit", async () => {
    await renderAnsweredRun();
    await addComment(2, "x".repeat(1001));

    await pressButton("Submit");

    expect(getQuestion(2).getByText("Shorten the comment.")).toBeOnTheScreen();
});

it("opens a page from the overview", async () => {
    await renderAuditRun({ templates: [twoPageTemplate] });

    await pressButton("Page overview");
    await pressButton(/0 of 1 complete/);

    expect(getHeading("Checkout")).toBeOnTheScreen();
});

it("restores the page, answers and typed comment after the app is killed with the camera open", async () => {
    const phone = await renderAuditRun({ templates: [twoPageTemplate] });
    await pressButton("Next: Checkout");
    await answerQuestion(3, "No");
    await addComment(3, "Sticky counter");
    jest.spyOn(phone.services.imagePicker, "takePhoto").mockReturnValue(
        new Promise(() => {}),
    );
    await addPhoto(3);

    await restartApp(phone);
    await pressButton(/Draft · 1 of 3 answered/);

    expect(getQuestion(3).getByRole("radio", { name: "No" })).toBeChecked();
    expect(screen.getByDisplayValue("Sticky counter")).toBeOnTheScreen();
});

it("does not submit while a photo is being imported", async () => {
    const phone = await renderAnsweredRun();
    jest.spyOn(phone.services.imageResizer, "resizeImage").mockReturnValue(
        new Promise(() => {}),
    );
    await addPhoto(1);

    await pressButton("Submit");

    expect(screen.getByText(/A photo is still being saved/)).toBeOnTheScreen();
    expect(listServerAudits(phone)).toEqual([]);
});

it("does not submit while a photo on an earlier page is being imported", async () => {
    const phone = await renderAuditRun({ templates: [twoPageTemplate] });
    jest.spyOn(phone.services.imageResizer, "resizeImage").mockReturnValue(
        new Promise(() => {}),
    );
    await answerQuestion(1, "Yes");
    await answerQuestion(2, "Yes");
    await addPhoto(1);
    await pressButton("Next: Checkout");
    await answerQuestion(3, "Yes");

    await pressButton("Submit");

    expect(screen.getByText(/A photo is still being saved/)).toBeOnTheScreen();
    expect(listServerAudits(phone)).toEqual([]);
});

it("marks a repeat of another auditor's finding offline, across template versions", async () => {
    const previousAudit = buildAudit({
        auditor: buildUser(),
        store,
        template,
        submittedAt: new Date(Date.now() - 20 * DAY_MS).toISOString(),
        failedQuestionIds: [template.categories[0].questions[1].id],
    });
    const version2 = buildTemplate({
        familyId: template.familyId,
        version: 2,
        categories: template.categories,
    });
    const phone = await renderAuditApp({
        templates: [template, version2],
        audits: [previousAudit],
    });
    await setConnected(phone, false);
    await startAudit();

    await answerQuestion(1, "No");
    await answerQuestion(2, "No");

    expect(
        getQuestion(2).getByText(/Also failed on the last audit/),
    ).toBeOnTheScreen();
    expect(getQuestion(1).queryByText(/Also failed/)).toBeNull();
});

it.each([
    ["Delete", "Start audit"],
    ["Cancel", "Continue audit"],
])(
    "after %s in the delete confirmation, offers %s",
    async (decision, expectedAction) => {
        const phone = await renderAnsweredRun();

        await pressButton("Page overview");
        await pressButton("Delete draft");
        await pressButton(decision);
        await restartApp(phone);

        expect(getButton(expectedAction)).toBeOnTheScreen();
    },
);

describe("when storage is full", () => {
    const renderUnsavedAnswer = async () => {
        const phone = await renderAuditRun();
        await answerQuestion(1, "Yes");
        phone.services.createStorage.setWriteError(new Error("SQLITE_FULL"));
        await answerQuestion(2, "No");
        return phone;
    };

    it("shows an error and never Saved", async () => {
        await renderUnsavedAnswer();

        expect(
            screen.getByText("2 of 2 answered · Not saved"),
        ).toBeOnTheScreen();
        expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    });

    it("stays on the run after Submit", async () => {
        const phone = await renderUnsavedAnswer();

        await pressButton("Submit");

        expect(getQuestion(2).getByRole("radio", { name: "No" })).toBeChecked();
        expect(listServerAudits(phone)).toEqual([]);
    });

    it("asks before leaving", async () => {
        await renderUnsavedAnswer();

        await pressButton("Go back");

        expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    });

    it("stores the unsaved answer once there is space", async () => {
        const phone = await renderUnsavedAnswer();
        phone.services.createStorage.setWriteError(null);

        await pressButton("Save again");
        await restartApp(phone);

        expect(screen.getByText("Draft · 2 of 2 answered")).toBeOnTheScreen();
    });

    it("attaches no photo whose file could not be written", async () => {
        const phone = await renderAuditRun();
        phone.services.files.setWriteError(new Error("ENOSPC"));

        await addPhoto(1);

        expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /^Photo 1/ })).toBeNull();
    });
});
