import { palette, tones } from "../../Config/theme";
import { AUDIT_STATUS_BADGES } from "../audits/display";
import { formatCoordinates } from "../stores/coordinates";
import { formatMeters } from "../visits/distanceDisplay";
import {
    formatReportTime,
    renderBadge,
    renderDetails,
    renderNotice,
} from "./fragments";
import { html } from "./html";

const GEOFENCE_RADIUS = 36;

/** Draws the store's geofence and the check-in position to scale, with north at the top. */
const renderGeofence = ({
    lat,
    lng,
    storeLat,
    storeLng,
    distanceM,
    storeRadiusM,
}) => {
    const eastDegrees = (lng - storeLng) * Math.cos((storeLat * Math.PI) / 180);
    const bearing = Math.atan2(eastDegrees, lat - storeLat);
    const distance = (GEOFENCE_RADIUS * distanceM) / storeRadiusM;
    return html`<svg width="88" height="88" viewBox="-44 -44 88 88">
        <circle
            r="${GEOFENCE_RADIUS}"
            fill="${tones.info.tint}"
            stroke="${palette.graphic}"
            stroke-dasharray="4 3"
        />
        <path d="M-6 6V-2L0-7L6-2V6Z" fill="${palette.primary}" />
        <circle
            cx="${distance * Math.sin(bearing)}"
            cy="${-distance * Math.cos(bearing)}"
            r="4"
            fill="${tones.success.graphic}"
            stroke="${palette.surface}"
        />
    </svg>`;
};

const renderCheckInCard = checkIn => {
    const details = {
        "Checked in": formatReportTime(checkIn.at),
        "Distance from the store": formatMeters(checkIn.distanceM),
        "Store area": `Within ${formatMeters(checkIn.storeRadiusM)}`,
        "Phone's position": formatCoordinates(checkIn),
        Accuracy: `±${formatMeters(checkIn.accuracyM)}`,
        "Store's position": formatCoordinates({
            lat: checkIn.storeLat,
            lng: checkIn.storeLng,
        }),
    };
    return html`<div class="card">
        <div class="row">
            <dl class="details grow">${renderDetails(details)}</dl>
            ${renderGeofence(checkIn)}
        </div>
        ${checkIn.isMocked && renderNotice("warning", "Simulated location", "The phone reported that software set this position.")}
    </div>`;
};

export const renderCheckIn = ({ audit: { checkIn } }) =>
    html`<section class="unbroken">
        <h2>Check-in</h2>
        ${checkIn ? renderCheckInCard(checkIn) : renderNotice("neutral", "Not available", "The check-in appears once the audit has synced.")}
    </section>`;

export const renderReview = ({ audit, reviewerName }) => {
    const approvedCount = audit.answers.filter(
        answer => answer.qcState === "approved",
    ).length;
    const details = {
        Status: renderBadge(AUDIT_STATUS_BADGES[audit.status]),
        Reviewer: reviewerName,
        Reviewed: audit.reviewedAt
            ? formatReportTime(audit.reviewedAt)
            : "Not yet",
        "Answers approved":
            approvedCount > 0 && `${approvedCount} of ${audit.answers.length}`,
        Resubmitted:
            audit.submissionNumber > 1 && formatReportTime(audit.receivedAt),
    };
    return html`<h2>Quality control</h2>
        <dl class="card details">${renderDetails(details)}</dl>`;
};
