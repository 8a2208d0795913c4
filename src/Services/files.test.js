import {
    copyFile,
    downloadFile,
    exists,
    mkdir,
    moveFile,
    unlink,
} from "@dr.pogodin/react-native-fs";
import { files, replaceSharedFile } from "./files";

jest.mock("@dr.pogodin/react-native-fs", () => ({
    CachesDirectoryPath: "/cache",
    DocumentDirectoryPath: "/documents",
    copyFile: jest.fn(),
    downloadFile: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe("stored files", () => {
    it("percent-decodes the URI of an imported file", async () => {
        await files.importFile("file:///cache/IMG%201.jpg", "photos/1.jpg");

        expect(moveFile).toHaveBeenCalledWith(
            "/cache/IMG 1.jpg",
            "/documents/photos/1.jpg",
        );
    });

    it("creates the directory of an imported file", async () => {
        await files.importFile("file:///cache/1.jpg", "photos/user/1.jpg");

        expect(mkdir.mock.lastCall[0]).toBe("/documents/photos/user");
    });

    it("copies within the documents directory", async () => {
        await files.copyFile("photos/1.jpg", "photos/2.jpg");

        expect(copyFile).toHaveBeenCalledWith(
            "/documents/photos/1.jpg",
            "/documents/photos/2.jpg",
        );
    });

    it("resolves a relative path to a file URI", async () => {
        expect(await files.getFileUri("photos/1.jpg")).toBe(
            "file:///documents/photos/1.jpg",
        );
    });

    it("ignores the removal of a missing file", async () => {
        unlink.mockRejectedValue(new Error("File does not exist"));
        exists.mockResolvedValue(false);

        await expect(files.removeFile("photos/1.jpg")).resolves.toBeUndefined();
    });

    it("rejects when an existing file cannot be removed", async () => {
        unlink.mockRejectedValue(new Error("Permission denied"));
        exists.mockResolvedValue(true);

        await expect(files.removeFile("photos/1.jpg")).rejects.toThrow(
            "denied",
        );
    });
});

describe("remote files", () => {
    const url = "https://audits.example.com/export";
    const headers = { Authorization: "Bearer token" };
    const download = { url, headers, fileName: "audits.csv" };

    it("builds an array image source, so that Android sends the headers", async () => {
        expect(await files.getRemoteImageSource({ url, headers })).toEqual([
            { uri: url, headers },
        ]);
    });

    it.each([200, 403])("resolves a download with status %i", async status => {
        downloadFile.mockReturnValue({
            promise: Promise.resolve({ statusCode: status }),
        });

        expect(await files.downloadFile(download)).toEqual({
            uri: "file:///cache/audits.csv",
            status,
        });
    });

    it("replaces the previous shared file with an `isShared` download", async () => {
        downloadFile.mockReturnValue({
            promise: Promise.resolve({ statusCode: 200 }),
        });

        const { uri } = await files.downloadFile({
            ...download,
            isShared: true,
        });

        expect(unlink).toHaveBeenCalledWith("/cache/shared");
        expect(uri).toBe("file:///cache/shared/audits.csv");
    });

    it("rejects a download after a transport failure", async () => {
        downloadFile.mockReturnValue({
            promise: Promise.reject(new Error("Connection refused")),
        });

        await expect(files.downloadFile(download)).rejects.toThrow("refused");
    });

    it("rejects a download that iOS suspends as resumable", async () => {
        downloadFile.mockReturnValue({ promise: new Promise(() => {}) });
        const result = files.downloadFile(download);

        downloadFile.mock.lastCall[0].resumable();

        await expect(result).rejects.toThrow("interrupted");
    });
});

describe("replaceSharedFile", () => {
    it.each([
        ["Store #4 100%.pdf", "file:///cache/shared/Store%20%234%20100%25.pdf"],
        ["24/7.pdf", "file:///cache/shared/24-7.pdf"],
    ])("resolves the file name %j to %s", async (fileName, expectedUri) => {
        expect(await replaceSharedFile("/tmp/1.pdf", fileName)).toBe(
            expectedUri,
        );
    });

    it("removes the previous report", async () => {
        await replaceSharedFile("/tmp/1.pdf", "audit.pdf");

        expect(unlink).toHaveBeenCalledWith("/cache/shared");
    });
});

it("removes the directory of shared files", async () => {
    await files.removeSharedFiles();

    expect(unlink).toHaveBeenCalledWith("/cache/shared");
});
