import { downloadFile } from "../Api/downloadFile";
import { describePhotoDownload } from "../Api/photos";
import { encodeReportPhoto } from "../Device/encodeReportPhoto";
import { AppError } from "../Domain/AppError";
import {
    formatReportFileName,
    formatReportTitle,
    renderAuditReport,
} from "../Domain/reports/auditReport";
import { useServices } from "../Services/ServicesContext";
import { usePreviousAudit } from "./audits";
import { useRecordSyncState } from "./sync";
import { useOrganisationSettings } from "./organisation";
import { findStoredPhoto } from "./photos";
import { useSession } from "./session";
import { useUserRecord } from "./users";

// At 500 KB each, about 6 MB. A report with more photos downloads their thumbnails.
const MAX_FULL_SIZE_PHOTO_COUNT = 12;

const encodeServerPhoto = async (services, client, photoId, photoCount) => {
    const uri = await downloadFile(services.files, {
        ...describePhotoDownload(client, photoId, {
            isThumbnail: photoCount > MAX_FULL_SIZE_PHOTO_COUNT,
        }),
        fileName: `report-${photoId}.jpg`,
    });
    try {
        return await encodeReportPhoto(services, uri, photoCount);
    } finally {
        await services.files.removeTemporaryFile(uri);
    }
};

/**
 * Resolves a Map from each of `photoIds` to its data URI, or to null if it is unavailable.
 * The photos are processed in sequence, so only one is decoded at full size at a time.
 */
const loadPhotoUris = async (services, { client, database }, photoIds) => {
    const { files } = services;
    const urisById = new Map(photoIds.map(photoId => [photoId, null]));
    // After one network error, every further download could wait for its own timeout.
    let canDownload = true;
    for (const photoId of photoIds) {
        try {
            const photo = await findStoredPhoto(database, files, photoId);
            if (photo) {
                const uri = await files.getFileUri(photo.path);
                urisById.set(
                    photoId,
                    await encodeReportPhoto(services, uri, photoIds.length),
                );
            } else if (canDownload) {
                urisById.set(
                    photoId,
                    await encodeServerPhoto(
                        services,
                        client,
                        photoId,
                        photoIds.length,
                    ),
                );
            }
        } catch (error) {
            canDownload &&= error.code !== "network_error";
        }
    }
    return urisById;
};

/** Returns a function that creates the PDF report of `audit` and opens the share sheet. */
export const useShareAuditReport = ({ audit, store, template }) => {
    const services = useServices();
    const session = useSession();
    const previousAudit = usePreviousAudit(audit);
    const { data: syncState } = useRecordSyncState(audit.id);
    const { data: settings } = useOrganisationSettings();
    const { data: auditor } = useUserRecord(audit.auditorId);
    const { data: reviewer } = useUserRecord(audit.reviewerId);

    return async () => {
        const photoIds = audit.answers.flatMap(answer => answer.photoIds);
        const report = {
            audit,
            store,
            template,
            previousAudit,
            organisationName: settings?.name,
            auditorName: auditor?.name,
            reviewerName: reviewer?.name,
            isUnsynced: Boolean(syncState),
            photoUrisById: await loadPhotoUris(services, session, photoIds),
            createdAt: Date.now(),
        };
        const { uri } = await services.pdf
            .createPdf({
                html: renderAuditReport(report),
                fileName: formatReportFileName(report),
            })
            .catch(cause => {
                throw new AppError(
                    "report_failed",
                    `createPdf failed for audit ${audit.id}: ${cause.message}`,
                    { cause },
                );
            });
        await services.share.shareFile({
            uri,
            mimeType: "application/pdf",
            title: formatReportTitle(report),
        });
    };
};
