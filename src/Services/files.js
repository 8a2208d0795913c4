import {
    CachesDirectoryPath,
    copyFile,
    DocumentDirectoryPath,
    downloadFile,
    exists,
    mkdir,
    moveFile,
    readFile,
    unlink,
} from "@dr.pogodin/react-native-fs";

const DOWNLOAD_TIMEOUT_MS = 60_000;
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

// The library strips "file://" but does not percent-decode.
const convertUriToPath = uri =>
    decodeURIComponent(uri.replace(/^file:\/\//, ""));

const convertPathToUri = absolutePath =>
    `file://${absolutePath.split("/").map(encodeURIComponent).join("/")}`;

const getStoredPath = path => `${DocumentDirectoryPath}/${path}`;

// Android can share a private file only from the cache directory.
const getTemporaryPath = (fileName, directory = CachesDirectoryPath) =>
    `${directory}/${fileName.replaceAll("/", "-")}`;

// AsyncStorage excludes the records that reference these files from iOS backups too.
const createParentDirectory = absolutePath =>
    mkdir(absolutePath.slice(0, absolutePath.lastIndexOf("/")), {
        NSURLIsExcludedFromBackupKey: true,
    });

const removeIfPresent = async absolutePath => {
    try {
        await unlink(absolutePath);
    } catch (error) {
        // Android has no distinct error code for a missing file.
        if (await exists(absolutePath)) {
            throw error;
        }
    }
};

/**
 * Deletes the previous shared file, and resolves the path of the next. A shared file must outlive
 * the share sheet: on Android, the receiving app reads it later.
 */
const prepareSharedPath = async fileName => {
    const targetPath = getTemporaryPath(fileName, SHARED_DIRECTORY);
    await removeIfPresent(SHARED_DIRECTORY);
    await createParentDirectory(targetPath);
    return targetPath;
};

/** Moves `absolutePath` to the shared file `fileName`, and resolves its URI. */
export const replaceSharedFile = async (absolutePath, fileName) => {
    const targetPath = await prepareSharedPath(fileName);
    await moveFile(absolutePath, targetPath);
    return convertPathToUri(targetPath);
};

export const files = {
    async importFile(uri, path) {
        await createParentDirectory(getStoredPath(path));
        await moveFile(convertUriToPath(uri), getStoredPath(path));
    },

    async copyFile(sourcePath, targetPath) {
        await createParentDirectory(getStoredPath(targetPath));
        await copyFile(getStoredPath(sourcePath), getStoredPath(targetPath));
    },

    hasFile: path => exists(getStoredPath(path)),

    removeFile: path => removeIfPresent(getStoredPath(path)),

    removeTemporaryFile: uri => removeIfPresent(convertUriToPath(uri)),

    getFileUri: async path => convertPathToUri(getStoredPath(path)),

    removeSharedFiles: () => removeIfPresent(SHARED_DIRECTORY),

    readBase64: uri => readFile(convertUriToPath(uri), "base64"),

    createUploadPart: async ({ uri, name, type }) => ({ uri, name, type }),

    // Android's Image drops `headers` unless the source is an array.
    getRemoteImageSource: async ({ url, headers }) => [{ uri: url, headers }],

    async downloadFile({ url, headers, fileName, isShared = false }) {
        const targetPath = isShared
            ? await prepareSharedPath(fileName)
            : getTemporaryPath(fileName);
        const { statusCode } = await new Promise((resolve, reject) => {
            downloadFile({
                fromUrl: url,
                toFile: targetPath,
                headers,
                cacheable: false,
                connectionTimeout: DOWNLOAD_TIMEOUT_MS,
                readTimeout: DOWNLOAD_TIMEOUT_MS,
                // After a resumable failure, iOS never settles `promise`.
                resumable: () =>
                    reject(new Error(`Download of ${url} was interrupted.`)),
            }).promise.then(resolve, reject);
        });
        return { uri: convertPathToUri(targetPath), status: statusCode };
    },
};
