import { palette, tones } from "../../Config/theme";
import { AUDIT_STATUS_BADGES } from "../audits/display";
import { formatScoreChange } from "../audits/previousAudit";
import { formatDuration } from "../dates";
import { formatScore } from "../scoreDisplay";
import { formatCount } from "../text";
import {
    describeScore,
    formatReportTime,
    renderBadge,
    renderDetails,
    renderNotice,
} from "./fragments";
import { html } from "./html";

const RING_RADIUS = 52;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const renderScoreRing = ({ scorePct, hasApplicableAnswers }) => {
    const { tone } = describeScore({ pct: scorePct, hasApplicableAnswers });
    return html`<svg width="116" height="116" viewBox="-58 -58 116 116">
        <g fill="none" stroke-width="11" transform="rotate(-90)">
            <circle r="${RING_RADIUS}" stroke="${palette.divider}" />
            <circle
                r="${RING_RADIUS}"
                stroke="${tones[tone].graphic}"
                stroke-dasharray="${(RING_LENGTH * scorePct) / 100} ${RING_LENGTH}"
            />
        </g>
        <text y="8" text-anchor="middle" font-size="23" font-weight="bold">
            ${formatScore(scorePct)}
        </text>
    </svg>`;
};

const renderMetric = (label, count, tone) =>
    html`<div class="metric ${count > 0 ? tone : "neutral"}">
        <b>${count}</b>${label}
    </div>`;

const countAnswers = (audit, value) =>
    audit.answers.filter(answer => answer.value === value).length;

const renderHeader = ({ organisationName, store }) =>
    html`<header>
        <div class="row">
            <b class="grow"><bdi>${organisationName}</bdi></b
            ><b class="kind">Audit report</b>
        </div>
        <h1><bdi>${store.name}</bdi></h1>
        <p>
            <bdi>${store.code}</bdi
            >${store.addressText && html` · <bdi>${store.addressText}</bdi>`}
        </p>
    </header>`;

const renderNotices = ({ audit, isUnsynced, photoUrisById }) => {
    const missingPhotoCount = [...photoUrisById.values()].filter(
        uri => !uri,
    ).length;
    return [
        audit.archivedAt &&
            renderNotice(
                "warning",
                `Archived on ${formatReportTime(audit.archivedAt)}`,
                audit.archiveReason,
            ),
        isUnsynced &&
            renderNotice(
                "info",
                "Not synced yet",
                "This report includes changes that were only on the phone when it was made.",
            ),
        missingPhotoCount > 0 &&
            renderNotice(
                "warning",
                `${formatCount(missingPhotoCount, "photo")} couldn't be included`,
                "The phone couldn't read or download every photo. Try again with a connection.",
            ),
    ];
};

export const renderOverview = report => {
    const { audit, template, previousAudit, auditorName } = report;
    const caption = audit.hasApplicableAnswers
        ? formatScoreChange(audit, previousAudit)
        : "Every answer is N/A";
    const details = {
        Questionnaire: html`<bdi>${template.name}</bdi>,
            v${audit.templateVersion}`,
        Auditor: auditorName,
        Finished: formatReportTime(audit.submittedAt),
        "Time taken": formatDuration(
            Date.parse(audit.submittedAt) - Date.parse(audit.startedAt),
        ),
    };
    return html`${renderHeader(report)}
        <section class="card overview">
            <div class="row">
                ${renderScoreRing(audit)}
                <div class="grow">
                    <div class="row">
                        <div class="grow">
                            <h3>Compliance score</h3>
                            <p class="caption">${caption}</p>
                        </div>
                        ${audit.isLate && renderBadge({ label: "Late", tone: "warning" })}
                        ${renderBadge(AUDIT_STATUS_BADGES[audit.status])}
                    </div>
                    <div class="row metrics">
                        ${renderMetric("Major findings", audit.majorFails, "error")}
                        ${renderMetric("Minor findings", audit.minorFails, "warning")}
                        ${renderMetric("Passed", countAnswers(audit, "yes"), "success")}
                        ${renderMetric("Not applicable", countAnswers(audit, "na"), "neutral")}
                    </div>
                </div>
            </div>
            <dl class="details">${renderDetails(details)}</dl>
        </section>
        ${renderNotices(report)}`;
};
