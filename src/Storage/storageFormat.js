import { AppError } from "../Domain/AppError";

const FORMAT_VERSION_KEY = "formatVersion";
const FORMAT_VERSION = 1;

export const formatRecordKey = (collection, id) => `${collection}/${id}`;

/** Returns `{ collection, id }`, or null for a key that holds no record. */
export const parseRecordKey = key => {
    const separatorIndex = key.indexOf("/");
    return separatorIndex === -1
        ? null
        : {
              collection: key.slice(0, separatorIndex),
              id: key.slice(separatorIndex + 1),
          };
};

/** Stamps a new `storage` with the format version, and rejects one from a later release. */
export const verifyFormatVersion = async storage => {
    const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
    if (storedVersion === null) {
        await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
    } else if (Number(storedVersion) > FORMAT_VERSION) {
        throw new AppError(
            "storage_format_unsupported",
            `formatVersion is ${storedVersion}; this release reads ${FORMAT_VERSION}.`,
        );
    }
};
