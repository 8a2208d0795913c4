import {
    errorCodes,
    keepLocalCopy,
    pick,
    types,
} from "@react-native-documents/picker";

const pickDocument = async type => {
    try {
        const [pickedFile] = await pick({ type });
        return pickedFile;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
};

const copyToCache = async (uri, fileName) => {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName }],
        destination: "cachesDirectory",
    });
    if (copy.status !== "success") {
        throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
    }
    return copy.localUri;
};

export const documentPicker = {
    async pickSpreadsheet() {
        // An Android provider can ignore this filter; the server validates the content.
        const pickedFile = await pickDocument([types.csv, types.xlsx].flat());
        if (!pickedFile) {
            return null;
        }
        // A provider can omit metadata, and an upload part needs a name and a type.
        const name = pickedFile.name ?? "spreadsheet";
        return {
            uri: await copyToCache(pickedFile.uri, name),
            name,
            type: pickedFile.type ?? "application/octet-stream",
            bytes: pickedFile.size,
        };
    },
};
