import { generatePDF } from "react-native-html-to-pdf";
import { replaceSharedFile } from "./files";
import { pdf } from "./pdf";

jest.mock("react-native-html-to-pdf", () => ({
    generatePDF: jest.fn(async () => ({ filePath: "/cache/PDF_4711.pdf" })),
}));
jest.mock("./files", () => ({ replaceSharedFile: jest.fn() }));

const report = { html: "<p>Audit</p>", fileName: "audit" };

describe("pdf", () => {
    it("renders the HTML on white A4 pages", async () => {
        await pdf.createPdf(report);

        expect(generatePDF.mock.lastCall[0]).toMatchObject({
            html: report.html,
            width: 595,
            height: 842,
            bgColor: "#FFFFFF",
        });
    });

    it("renames the generated file to `fileName`", async () => {
        replaceSharedFile.mockResolvedValue("file:///cache/audit.pdf");

        expect(await pdf.createPdf(report)).toEqual({
            uri: "file:///cache/audit.pdf",
        });
        expect(replaceSharedFile).toHaveBeenCalledWith(
            "/cache/PDF_4711.pdf",
            "audit.pdf",
        );
    });
});
