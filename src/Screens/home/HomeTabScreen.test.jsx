import { screen } from "@testing-library/react-native";
import { buildAudit } from "../../../dev/testing/factories";
import { pressButton, restartApp } from "../../../dev/testing/renderApp";
import {
    auditor,
    buildOwnVisit,
    farStore,
    renderAuditorApp,
    template,
} from "../../../dev/testing/visitScenario";

const renderHomeWithRejection = () =>
    renderAuditorApp({
        visits: [buildOwnVisit(), buildOwnVisit({ order: 1, store: farStore })],
        audits: [
            buildAudit({
                auditor,
                template,
                store: farStore,
                status: "rejected",
                submittedAt: "2027-01-05T12:00:00Z",
            }),
        ],
    });

it("shows an auditor's rejected audit between the next stop and the other visits", async () => {
    await renderHomeWithRejection();

    const titles = screen
        .getAllByRole("heading")
        .map(heading => heading.props.children);

    expect(titles.slice(1)).toEqual([
        "Today's visits",
        "Needs your attention",
        "Also today",
        "Your work",
    ]);
});

it("lists a rejected audit before a newer draft", async () => {
    const phone = await renderHomeWithRejection();
    await pressButton("Check in");
    await pressButton("Start audit");

    await restartApp(phone);

    const [firstRow, secondRow] = screen.getAllByText(/rejected by QC|^Draft/);
    expect(firstRow).toHaveTextContent(/rejected by QC/);
    expect(secondRow).toHaveTextContent(/^Draft/);
});
