// Makes `Image` call `onError`, as the native one does after a failed request.
const BROKEN_IMAGE_SOURCE = { uri: "data:," };

export const readBlob = async uri => (await window.fetch(uri)).blob();

const readDataUrl = async uri => {
    const blob = await readBlob(uri);
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });
};

/**
 * Creates the `files` service. A stored file is a data URL in `storage`, so it survives a reload.
 * A temporary file is an object URL.
 */
export const createPreviewFiles = ({ storage, fetch }) => {
    const fileNamesByUri = new Map();

    const addTemporaryFile = (fileName, blob) => {
        const uri = URL.createObjectURL(blob);
        fileNamesByUri.set(uri, fileName);
        return uri;
    };
    const removeTemporaryFile = async uri => {
        fileNamesByUri.delete(uri);
        URL.revokeObjectURL(uri);
    };
    // As on a phone, a missing file has a URI, and reading it fails.
    const getFileUri = async path =>
        (await storage.getItem(path)) ?? `blob:${path}`;
    const storeFile = async (uri, path) =>
        storage.setItem(path, await readDataUrl(uri));

    return {
        importFile: async (uri, path) => {
            await storeFile(uri, path);
            await removeTemporaryFile(uri);
        },
        copyFile: async (sourcePath, targetPath) =>
            storeFile(await getFileUri(sourcePath), targetPath),
        hasFile: async path => (await storage.getItem(path)) !== null,
        removeFile: path => storage.removeItem(path),
        removeTemporaryFile,
        removeSharedFiles: () =>
            Promise.all([...fileNamesByUri.keys()].map(removeTemporaryFile)),
        getFileUri,
        readBase64: async uri => (await readDataUrl(uri)).split(",")[1],
        createUploadPart: async ({ uri, name, type }) =>
            new File([await readBlob(uri)], name, { type }),
        getRemoteImageSource: ({ url, headers }) =>
            fetch(new Request(url, { headers }))
                .then(response => response.blob())
                .then(blob => ({ uri: URL.createObjectURL(blob) }))
                .catch(() => BROKEN_IMAGE_SOURCE),
        downloadFile: async ({ url, headers, fileName }) => {
            const response = await fetch(new Request(url, { headers }));
            return {
                uri: addTemporaryFile(fileName, await response.blob()),
                status: response.status,
            };
        },

        addTemporaryFile,
        getFileName: uri => fileNamesByUri.get(uri),
    };
};
