import { formatDate } from "../dates";
import { formatScore, getScoreTone } from "../scoreDisplay";
import { html } from "./html";

/** Never relative, because a report is read on later days too. */
export const formatReportTime = value => formatDate(value, "d MMM yyyy, HH:mm");

/** Returns the `{ label, tone }` of an audit's or a category's score. */
export const describeScore = ({ pct, hasApplicableAnswers }) =>
    hasApplicableAnswers
        ? { label: formatScore(pct), tone: getScoreTone(pct) }
        : { label: "N/A", tone: "neutral" };

export const renderBadge = ({ label, tone }) =>
    html`<span class="badge ${tone}">${label}</span>`;

export const renderNotice = (tone, title, message) =>
    html`<div class="notice ${tone}">
        <b>${title}</b>
        <p class="comment" dir="auto">${message}</p>
    </div>`;

/** Omits the labels whose value is falsy. */
export const renderDetails = valuesByLabel =>
    Object.entries(valuesByLabel)
        .filter(([, value]) => value)
        .map(
            ([label, value]) =>
                html`<div>
                    <dt>${label}</dt>
                    <dd><bdi>${value}</bdi></dd>
                </div>`,
        );
