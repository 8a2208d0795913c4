export const createFakeShare = ({ files }) => {
    const sharedFiles = [];
    return {
        shareFile: async ({ uri, mimeType, title }) => {
            sharedFiles.push({
                uri,
                mimeType,
                title,
                content: files.readBytes(uri),
            });
        },

        /** Every call's argument, with the file's `content` as a `Buffer`. */
        sharedFiles,
    };
};
