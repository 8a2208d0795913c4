import { formatDate, getCalendarDate } from "../dates";
import { renderAnswerSections } from "./answerSections";
import { renderCheckIn, renderReview } from "./evidenceSections";
import { formatReportTime } from "./fragments";
import { html } from "./html";
import { renderOverview } from "./overviewSection";
import { REPORT_STYLES } from "./reportStyles";

// At 4 bytes per code point, the whole name stays under the file systems' limit of 255 bytes.
const MAX_FILE_NAME_STEM_LENGTH = 55;
// Android's print WebView enables JavaScript and file access.
const CONTENT_SECURITY_POLICY =
    "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

export const formatReportTitle = ({ audit, store, template }) =>
    `${template.name} audit: ${store.name}, ${formatDate(audit.submittedAt, "d MMM yyyy")}`;

/** Returns "Audit-MDU-101-Temple-Street-Food-safety-2027-01-08", with no extension. */
export const formatReportFileName = ({ audit, store, template }) => {
    const words = `Audit ${store.code} ${store.name} ${template.name}`.replace(
        /[^\p{L}\p{M}\p{N}]+/gu,
        " ",
    );
    const stem = [...words].slice(0, MAX_FILE_NAME_STEM_LENGTH).join("").trim();
    return `${stem} ${getCalendarDate(audit.submittedAt)}`.replaceAll(" ", "-");
};

/**
 * Returns the printable HTML document of an audit.
 *
 * @param {object} report
 * @param {import("../../Api/schema").components["schemas"]["Audit"]} report.audit
 * @param {import("../../Api/schema").components["schemas"]["Store"]} report.store
 * @param {import("../../Api/schema").components["schemas"]["Template"]} report.template
 * @param {import("../../Api/schema").components["schemas"]["PreviousAudit"]} [report.previousAudit]
 * @param {string} [report.organisationName]
 * @param {string} [report.auditorName]
 * @param {string} [report.reviewerName]
 * @param {boolean} report.isUnsynced
 * @param {Map<string, string | null>} report.photoUrisById Data URIs; null for an unavailable photo.
 * @param {number} report.createdAt
 */
export const renderAuditReport = report =>
    html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <meta
                    http-equiv="Content-Security-Policy"
                    content="${CONTENT_SECURITY_POLICY}"
                />
                <title>${formatReportTitle(report)}</title>
                ${REPORT_STYLES}
            </head>
            <body>
                ${renderOverview(report)} ${renderAnswerSections(report)}
                ${renderCheckIn(report)}
                <section class="unbroken">
                    ${renderReview(report)}
                    <footer class="caption">
                        Made with Aislemark on
                        ${formatReportTime(report.createdAt)}. The audit's times
                        are in ${formatDate(report.audit.submittedAt, "O")}.
                    </footer>
                </section>
            </body>
        </html>`.source;
