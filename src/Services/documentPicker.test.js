import { keepLocalCopy, pick } from "@react-native-documents/picker";
import { documentPicker } from "./documentPicker";

jest.mock("@react-native-documents/picker", () => ({
    errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    types: { csv: ["text/csv"], xlsx: "application/xlsx" },
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
}));

const uri = "content://documents/1";

beforeEach(() => {
    pick.mockResolvedValue([
        { uri, name: "stores.csv", type: "text/csv", size: 120 },
    ]);
    keepLocalCopy.mockResolvedValue([
        { status: "success", localUri: "file:///cache/stores.csv" },
    ]);
});

describe("documentPicker", () => {
    it("resolves a local copy of the picked file", async () => {
        expect(await documentPicker.pickSpreadsheet()).toEqual({
            uri: "file:///cache/stores.csv",
            name: "stores.csv",
            type: "text/csv",
            bytes: 120,
        });
    });

    it("supplies a name and a type when the provider has none", async () => {
        pick.mockResolvedValue([{ uri, name: null, type: null, size: null }]);

        expect(await documentPicker.pickSpreadsheet()).toMatchObject({
            name: "spreadsheet",
            type: "application/octet-stream",
        });
    });

    it("resolves null after cancellation", async () => {
        pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

        expect(await documentPicker.pickSpreadsheet()).toBeNull();
    });

    it("rejects with any other picker error", async () => {
        pick.mockRejectedValue({ code: "NULL_PRESENTER" });

        await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({
            code: "NULL_PRESENTER",
        });
    });

    it("rejects when the file cannot be copied", async () => {
        keepLocalCopy.mockResolvedValue([
            { status: "error", copyError: "No space left" },
        ]);

        await expect(documentPicker.pickSpreadsheet()).rejects.toThrow(
            "No space left",
        );
    });
});
