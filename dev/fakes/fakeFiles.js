/** Creates an in-memory `files` service. Downloads go through `fetch`. */
export const createFakeFiles = ({ fetch }) => {
    const storedFiles = new Map();
    const temporaryFiles = new Map();
    let documentsUri = "file:///documents/";
    let temporaryFileCount = 0;
    let writeError = null;

    const readBytes = uri => {
        const bytes = uri.startsWith(documentsUri)
            ? storedFiles.get(uri.slice(documentsUri.length))
            : temporaryFiles.get(uri);
        if (!bytes) {
            throw new Error(`ENOENT: no file at uri "${uri}"`);
        }
        return bytes;
    };

    const storeFile = (path, bytes) => {
        if (writeError) {
            throw writeError;
        }
        storedFiles.set(path, bytes);
    };

    const addTemporaryFile = (fileName, content) => {
        temporaryFileCount += 1;
        const uri = `file:///cache/${temporaryFileCount}/${fileName}`;
        temporaryFiles.set(uri, Buffer.from(content));
        return uri;
    };

    return {
        importFile: async (uri, path) => {
            storeFile(path, readBytes(uri));
            temporaryFiles.delete(uri);
        },
        copyFile: async (sourcePath, targetPath) =>
            storeFile(targetPath, readBytes(documentsUri + sourcePath)),
        hasFile: async path => storedFiles.has(path),
        removeFile: async path => {
            storedFiles.delete(path);
        },
        removeTemporaryFile: async uri => {
            temporaryFiles.delete(uri);
        },
        removeSharedFiles: async () => temporaryFiles.clear(),
        getFileUri: async path => documentsUri + path,
        readBase64: async uri => readBytes(uri).toString("base64"),
        createUploadPart: async ({ uri, name, type }) =>
            new File([readBytes(uri)], name, { type }),
        getRemoteImageSource: async ({ url, headers }) => [
            { uri: url, headers },
        ],
        downloadFile: async ({ url, headers, fileName }) => {
            const response = await fetch(new Request(url, { headers }));
            const content = new Uint8Array(await response.arrayBuffer());
            return {
                uri: addTemporaryFile(fileName, content),
                status: response.status,
            };
        },

        /** Stores `content`, a string or bytes, and returns its `uri`. */
        addTemporaryFile,
        /** Returns the content at `uri` as a `Buffer`. */
        readBytes,
        listPaths: () => [...storedFiles.keys()],
        listTemporaryUris: () => [...temporaryFiles.keys()],
        /** Invalidates the `uri` of every stored file, as an iOS update does. */
        moveDocumentsDirectory: () => {
            documentsUri = documentsUri.replace("file:///", "file:///moved/");
        },
        /** Makes `importFile` and `copyFile` reject with `error`; `null` ends it. */
        setWriteError: error => {
            writeError = error;
        },
    };
};
