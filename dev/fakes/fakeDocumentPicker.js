/** Creates a `documentPicker` service that cancels unless `setNextFile` was called. */
export const createFakeDocumentPicker = ({ files }) => {
    let nextFile = null;
    return {
        pickSpreadsheet: async () => {
            if (!nextFile) {
                return null;
            }
            const { name, content, type = "text/csv" } = nextFile;
            nextFile = null;
            const uri = files.addTemporaryFile(name, content);
            return { uri, name, type, bytes: files.readBytes(uri).length };
        },

        /** Takes `{ name, content, type? }`. */
        setNextFile: file => {
            nextFile = file;
        },
    };
};
