import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { fetchImportPreview, postStoreImport } from "../Api/storeImports";
import { MAX_IMPORT_BYTES } from "../Config/limits";
import { AppError } from "../Domain/AppError";
import { useServices } from "../Services/ServicesContext";
import { useSession } from "./session";
import { useLocalQuery } from "./useLocalQuery";

/** Returns the picked `file`, or null, and `pickFile()`, which keeps `file` if the user cancels. */
export const useImportFile = () => {
    const { documentPicker, files } = useServices();
    const [file, setFile] = useState(null);

    useEffect(() => {
        if (!file) {
            return undefined;
        }
        // The system clears the cache directory if this fails.
        return () => files.removeTemporaryFile(file.uri).catch(() => {});
    }, [file, files]);

    const pickFile = async () => {
        const pickedFile = await documentPicker.pickSpreadsheet();
        setFile(previousFile => pickedFile ?? previousFile);
    };
    return { file, pickFile };
};

const useSendFile = file => {
    const { client } = useSession();
    const { files } = useServices();
    return async (sendRequest, settings) => {
        if (file.bytes > MAX_IMPORT_BYTES) {
            throw new AppError(
                "payload_too_large",
                `The file has ${file.bytes} bytes, over MAX_IMPORT_BYTES.`,
                { status: 413 },
            );
        }
        return sendRequest(client, {
            ...settings,
            filePart: await files.createUploadPart(file),
        });
    };
};

/**
 * Previews `file` with `settings`, `{ sheetName?, encoding?, mapping? }`. Unlike `useServerQuery` it does not
 * repeat after a pull, because each request uploads the file.
 */
export const useImportPreview = (file, settings) => {
    const sendFile = useSendFile(file);
    return useQuery({
        queryKey: ["storeImport", file.uri, settings],
        queryFn: () => sendFile(fetchImportPreview, settings),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
    });
};

/** `mutate(settings)` imports `file`. It also pulls after an error, since only the response may be lost. */
export const useStoreImport = file => {
    const { syncEngine } = useSession();
    const sendFile = useSendFile(file);
    return useMutation({
        mutationFn: settings => sendFile(postStoreImport, settings),
        onSettled: () => {
            syncEngine.requestSync();
        },
        networkMode: "always",
        gcTime: 0,
    });
};

/** `data` is the number of stores on the phone that the server changed at or after `instant`. */
export const useStoreCountSince = instant =>
    useLocalQuery({
        queryKey: ["stores", "countSince", instant],
        collections: ["stores"],
        read: view => {
            const time = Date.parse(instant);
            return view
                .getRecords("stores")
                .filter(store => Date.parse(store.updatedAt) >= time).length;
        },
    });
