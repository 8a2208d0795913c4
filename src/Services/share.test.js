import Share from "react-native-share";
import { share } from "./share";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

describe("share", () => {
    it("opens a share sheet whose cancellation is not an error", async () => {
        await share.shareFile({
            uri: "file:///cache/audit.pdf",
            mimeType: "application/pdf",
            title: "Audit report",
        });

        expect(Share.open.mock.lastCall[0]).toMatchObject({
            url: "file:///cache/audit.pdf",
            type: "application/pdf",
            failOnCancel: false,
        });
    });
});
