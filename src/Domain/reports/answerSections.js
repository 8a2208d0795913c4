import { groupBy } from "../arrays";
import {
    ANSWER_BADGES,
    formatFailCounts,
    SEVERITY_BADGES,
} from "../audits/display";
import { isRepeatFinding } from "../audits/previousAudit";
import { listAnsweredQuestions } from "../audits/questions";
import { formatCount } from "../text";
import { describeScore, renderBadge, renderNotice } from "./fragments";
import { html } from "./html";

const REPEAT_BADGE = {
    label: "Also failed on the last audit",
    tone: "warning",
};

const listFindings = (items, severity) =>
    items.filter(
        ({ question, answer }) =>
            answer.value === "no" && question.severity === severity,
    );

/** Keeps `heading` on the page of the first row. WebKit ignores `break-after: avoid`. */
const renderRows = (heading, [firstRow, ...otherRows]) => [
    html`<div class="unbroken">${heading}${firstRow}</div>`,
    ...otherRows,
];

const renderPhoto = dataUri =>
    dataUri
        ? html`<img class="photo" alt="Audit photo" src="${dataUri}" />`
        : html`<div class="photo missing caption">Photo not available</div>`;

const renderPhotos = ({ photoIds }, { photoUrisById }) =>
    photoIds.length > 0 &&
    html`<div class="photos">
        ${photoIds.map(id => renderPhoto(photoUrisById.get(id)))}
    </div>`;

const renderComments = ({ comment, qcReason }) => [
    comment && html`<p class="comment" dir="auto">${comment}</p>`,
    qcReason && renderNotice("error", "Rejected by QC", qcReason),
];

const renderFinding = ({ question, answer }, report) =>
    html`<article class="card finding">
        <div class="text">
            <p>
                ${renderBadge(SEVERITY_BADGES[question.severity])}
                ${isRepeatFinding(answer, report.previousAudit) && renderBadge(REPEAT_BADGE)}
            </p>
            <h3 dir="auto">${question.text}</h3>
            ${renderComments(answer)}
            <p class="caption">
                Question ${question.number} ·
                <bdi>${question.categoryName}</bdi>
            </p>
        </div>
        ${renderPhotos(answer, report)}
    </article>`;

const renderFindings = (items, report) => {
    const rows = Object.keys(SEVERITY_BADGES)
        .flatMap(severity => listFindings(items, severity))
        .map(item => renderFinding(item, report));
    const emptyNotice = renderNotice(
        "success",
        "No findings",
        "No question was answered No.",
    );
    return renderRows(
        html`<h2>Findings</h2>`,
        rows.length > 0 ? rows : [emptyNotice],
    );
};

const renderCategoryScore = ({ name, score, items }) => {
    const { label, tone } = describeScore(score);
    const failCounts = formatFailCounts({
        majorFails: listFindings(items, "major").length,
        minorFails: listFindings(items, "minor").length,
    });
    const barPct = score.hasApplicableAnswers ? score.pct : 0;
    return html`<div class="row category unbroken ${tone}">
        <b class="grow"><bdi>${name}</bdi></b>
        <span class="caption">${failCounts}</span>
        <div class="bar"><div style="width: ${barPct}%"></div></div>
        <b class="score">${label}</b>
    </div>`;
};

/** A finding's photos are embedded once, under Findings. */
const renderAnswerPhotos = (answer, report) =>
    answer.value === "no" && answer.photoIds.length > 0
        ? html`<p class="caption">
              ${formatCount(answer.photoIds.length, "photo")} under Findings
          </p>`
        : renderPhotos(answer, report);

const renderAnswer = ({ question, answer }, report) =>
    html`<div class="row answer">
        <span class="number caption">${question.number}</span>
        <div class="grow">
            <p dir="auto">${question.text}</p>
            ${renderComments(answer)} ${renderAnswerPhotos(answer, report)}
        </div>
        ${renderBadge(ANSWER_BADGES[answer.value])}
    </div>`;

const renderCategoryAnswers = ({ name, score, items }, report) => {
    const { label, tone } = describeScore(score);
    return renderRows(
        html`<div class="row category-heading">
            <h3 class="grow"><bdi>${name}</bdi></h3>
            <b class="score ${tone}">${label}</b>
        </div>`,
        items.map(item => renderAnswer(item, report)),
    );
};

/** Renders the findings, major ones first, then the category scores, then every answer. */
export const renderAnswerSections = report => {
    const { audit, template } = report;
    const items = listAnsweredQuestions(template, audit.answers);
    const itemsByCategoryId = groupBy(items, item => item.question.categoryId);
    const categories = template.categories.map(({ id, name }) => ({
        name,
        score: audit.categoryScores.find(score => score.categoryId === id),
        items: itemsByCategoryId.get(id) ?? [],
    }));
    return [
        renderFindings(items, report),
        renderRows(
            html`<h2>Scores by category</h2>`,
            categories.map(renderCategoryScore),
        ),
        renderRows(
            html`<h2>All answers</h2>`,
            categories.flatMap(category =>
                renderCategoryAnswers(category, report),
            ),
        ),
    ];
};
