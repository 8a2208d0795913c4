import { fireEvent, screen, within } from "@testing-library/react-native";
import { buildStore, buildTemplate, buildUser, buildVisit } from "./factories";
import {
    pressButton,
    pressElement,
    renderSignedInApp,
    settleApp,
} from "./renderApp";

export const auditor = buildUser();
export const store = buildStore();
/** Question 1 is major and question 2 minor, both of weight 5. */
export const template = buildTemplate();

/** Resolves the auditor's phone with Home open, and one visit today that uses `templates[0]`. */
export const renderAuditApp = ({
    templates = [template],
    audits = [],
    ...options
} = {}) =>
    renderSignedInApp({
        user: auditor,
        records: {
            stores: [store],
            templates,
            audits,
            visits: [
                buildVisit({
                    assignee: auditor,
                    store,
                    template: templates[0],
                }),
            ],
        },
        ...options,
    });

export const startAudit = async () => {
    await pressButton("Check in");
    await pressButton("Start audit");
};

export const renderAuditRun = async options => {
    const phone = await renderAuditApp(options);
    await startAudit();
    return phone;
};

export const getQuestion = number =>
    within(screen.getByLabelText(`Question ${number}`));

export const answerQuestion = (number, name) =>
    pressElement(getQuestion(number).getByRole("radio", { name }));

export const pressQuestionButton = (number, name) =>
    pressElement(getQuestion(number).getByRole("button", { name }));

export const addComment = async (number, comment) => {
    await pressQuestionButton(number, "Comment");
    fireEvent.changeText(
        getQuestion(number).getByLabelText("Comment"),
        comment,
    );
    await settleApp();
};

export const addPhoto = async (number, sourceLabel = "Take photo") => {
    await pressQuestionButton(number, "Add photo");
    await pressButton(sourceLabel);
};

/** Resolves the phone with the run open, question 1 answered Yes and question 2 No. */
export const renderAnsweredRun = async options => {
    const phone = await renderAuditRun(options);
    await answerQuestion(1, "Yes");
    await answerQuestion(2, "No");
    return phone;
};

export const listServerAudits = ({ server }) =>
    server.database.getRecords("audits");
