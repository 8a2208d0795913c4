// Only the real server parses files, so these tests stub its responses; e2e/stores.spec.js uses it.
import { screen } from "@testing-library/react-native";
import { buildStore } from "../../../../../dev/testing/factories";
import {
    getButton,
    pressButton,
    resumeApp,
    selectOption,
    setConnected,
} from "../../../../../dev/testing/renderApp";
import { openStoreList } from "../../../../../dev/testing/storeScenario";
import { MAX_IMPORT_BYTES } from "../../../../Config/limits";

const SUMMARY = {
    newCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
    rejections: [
        {
            rowNumber: 4,
            cause: "invalid_value",
            field: "lat",
            value: "north",
            otherRowNumber: null,
        },
    ],
};
const PREVIEW = {
    ...SUMMARY,
    sheetName: "North",
    sheetNames: ["North", "South"],
    columns: [
        { label: "Code", samples: ["A1"] },
        { label: "GPS", samples: ["9.9, 78.1"] },
        { label: "State", samples: ["Kerala"] },
    ],
    mapping: {
        code: [0],
        name: [],
        addressText: [],
        lat: [1],
        lng: [1],
        radiusM: [],
        region: [],
        timeZone: [],
        active: [],
    },
    sampleStores: [],
};

const openPreview = async ({
    content = "file",
    body = PREVIEW,
    status = 200,
} = {}) => {
    const phone = await openStoreList();
    const sentForms = [];
    phone.server.setInterceptor("/store-imports/preview", async request => {
        sentForms.push(await request.formData());
        return Response.json(body, { status });
    });
    phone.services.documentPicker.setNextFile({ name: "stores.xlsx", content });
    await pressButton("Import stores");
    await pressButton("Choose a file");
    return { ...phone, sentForms };
};

it("says that importing needs a connection", async () => {
    const phone = await openStoreList();
    await setConnected(phone, false);

    await pressButton("Import stores");

    expect(screen.getByText("Importing needs a connection.")).toBeOnTheScreen();
    expect(getButton("Choose a file")).toBeDisabled();
});

it("gives a rejection's row number and cause", async () => {
    await openPreview();

    expect(screen.getByText("Row 4")).toBeOnTheScreen();
    expect(screen.getByText(/Latitude “north” isn't valid/)).toBeOnTheScreen();
});

it("previews again with a changed column", async () => {
    const { sentForms } = await openPreview();

    await selectOption("Region: No column", /State/);

    expect(JSON.parse(sentForms.at(-1).get("mapping")).region).toEqual([2]);
});

it("previews again with another sheet", async () => {
    const { sentForms } = await openPreview();

    await selectOption("Sheet: North", "South");

    expect(sentForms.at(-1).get("sheetName")).toBe("South");
});

it("shows how an assumed encoding reads the file", async () => {
    await openPreview({
        body: { ...PREVIEW, encoding: "cp1252", encodingSamples: ["Ìèð"] },
    });

    expect(screen.getByText("Check the letters")).toBeOnTheScreen();
    expect(screen.getByText("Ìèð")).toBeOnTheScreen();
});

it("previews an undecodable file again with the selected encoding", async () => {
    const { sentForms } = await openPreview({
        body: { code: "import_unknown_encoding" },
        status: 422,
    });

    await selectOption(/^Text encoding/, /^Cyrillic/);

    expect(sentForms.at(-1).get("encoding")).toBe("cp1251");
});

it("disables the import until the code has a column", async () => {
    await openPreview({
        body: { ...PREVIEW, mapping: { ...PREVIEW.mapping, code: [] } },
    });

    expect(getButton("Import")).toBeDisabled();
});

it("refuses an oversized file without uploading it", async () => {
    const { sentForms } = await openPreview({
        content: Buffer.alloc(MAX_IMPORT_BYTES + 1),
    });

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(sentForms).toEqual([]);
});

it("names the limit for which the server refuses a file", async () => {
    await openPreview({ body: { code: "import_too_many_rows" }, status: 422 });

    expect(screen.getByText(/more than 50,000 rows/)).toBeOnTheScreen();
});

it("deletes its copy of the file when it closes", async () => {
    const { services } = await openPreview();

    await pressButton("Go back");

    expect(services.files.listTemporaryUris()).toEqual([]);
});

it("offers a retry when the connection drops during the import", async () => {
    const { server } = await openPreview();
    server.setMode("offline");

    await pressButton("Import 2 stores");

    expect(getButton("Retry")).toBeEnabled();
});

it.each([
    [1, /1 of 2 stores/],
    [2, "2 stores imported"],
])(
    "reports the progress after %i of 2 stores reach the phone",
    async (length, expectedText) => {
        const phone = await openPreview();
        const importedAt = new Date().toISOString();
        phone.server.setInterceptor("/store-imports", () =>
            Response.json({ ...SUMMARY, importedAt }),
        );
        await pressButton("Import 2 stores");

        phone.server.putRecords({
            stores: Array.from({ length }, () => buildStore()),
        });
        await resumeApp(phone);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
);
