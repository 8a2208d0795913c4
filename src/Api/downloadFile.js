import { AppError } from "../Domain/AppError";

const CODES_BY_STATUS = {
    401: "unauthenticated",
    403: "forbidden",
    404: "not_found",
};

/** Downloads `{ url, headers, fileName }` to a temporary file and resolves its URI. */
export const downloadFile = async (files, download) => {
    const { uri, status } = await files.downloadFile(download).catch(cause => {
        throw new AppError(
            "network_error",
            `GET ${download.url}: ${cause.message}`,
            { cause },
        );
    });
    if (status !== 200) {
        await files.removeTemporaryFile(uri);
        const code = CODES_BY_STATUS[status] ?? "unexpected_response";
        throw new AppError(code, `GET ${download.url}: HTTP ${status}.`, {
            status,
        });
    }
    return uri;
};
