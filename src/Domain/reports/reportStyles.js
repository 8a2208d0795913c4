import { palette, tones } from "../../Config/theme";
import { html } from "./html";

const TONE_RULES = Object.entries(tones).map(
    ([name, { color, tint, graphic }]) =>
        `.${name} { --color: ${color}; --tint: ${tint}; --graphic: ${graphic}; }`,
);

// Android prints with no margin unless `@page` sets one.
// On Linux, automatic font fallback can select a font that has only a few Tamil letters.
// prettier-ignore
export const REPORT_STYLES = html`<style>
    @page {
        size: A4;
        margin: 12mm 12mm 15mm;
        @bottom-right {
            content: "Page " counter(page) " of " counter(pages);
            font: 10px Roboto, "Noto Sans", sans-serif; color: ${palette.secondaryText};
        }
    }
    ${TONE_RULES}
    * { box-sizing: border-box; margin: 0; min-width: 0; }
    body {
        font: 12.5px/1.45 -apple-system, Roboto, "Noto Sans", "Noto Sans Tamil", sans-serif;
        padding: 0 2px; color: ${palette.text};
        word-break: break-word; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
    }
    h1 { font-size: 28px; line-height: 1.3; margin: 14px 0 2px; }
    h2 { font-size: 17px; margin: 22px 0 10px; break-after: avoid; }
    h3 { font-size: 13.5px; }
    svg { flex: none; }

    header { padding: 20px 24px 22px; border-radius: 16px 16px 0 0; background: ${palette.primary}; color: ${palette.inverseText}; }
    header .kind { color: ${palette.accentLight}; letter-spacing: 1.2px; text-transform: uppercase; }
    footer { margin-top: 14px; }

    .row { display: flex; align-items: center; gap: 12px; }
    .grow { flex: 1; }
    .caption, dt { font-size: 11px; font-weight: normal; color: ${palette.secondaryText}; }
    .comment { white-space: pre-wrap; }
    .unbroken, .card, .photo, .answer { break-inside: avoid; }
    .card { margin-bottom: 8px; padding: 12px 16px; border: 1px solid ${palette.outline}; border-radius: 12px; }
    .badge {
        display: inline-block; flex: none; min-width: 42px; padding: 2px 10px; border-radius: 12px; text-align: center;
        background: var(--tint); color: var(--color); font-size: 11px; font-weight: bold;
    }
    .notice { margin-top: 6px; padding: 6px 10px; border-radius: 8px; background: var(--tint); color: var(--color); }
    .details { display: flex; flex-wrap: wrap; row-gap: 8px; }
    .details > div { width: 25%; padding-right: 12px; }
    .details.grow > div { width: 33.3%; }
    dd { font-weight: 600; }

    .overview { padding: 18px 24px; border-top: 0; border-radius: 0 0 16px 16px; }
    .overview > .row { gap: 24px; margin-bottom: 14px; padding-bottom: 16px; border-bottom: 1px solid ${palette.divider}; }
    .metrics { margin-top: 10px; gap: 8px; align-items: stretch; }
    .metric { flex: 1; padding: 8px 12px; border-radius: 12px; background: var(--tint); color: var(--color); font-size: 11px; }
    .metric b { display: block; font-size: 22px; line-height: 1.25; }

    .finding { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 8px 16px; }
    .finding > .text { flex: 1 1 50%; }
    .finding h3 { margin: 6px 0 2px; }
    .photos { display: flex; flex-wrap: wrap; gap: 8px; }
    .photo { width: 212px; height: 159px; border-radius: 8px; object-fit: contain; background: ${palette.background}; }
    .photo.missing { display: flex; align-items: center; justify-content: center; border: 1px dashed ${palette.outlineStrong}; }

    .category { padding: 7px 0; border-bottom: 1px solid ${palette.divider}; }
    .category > .caption { width: 116px; }
    .score { flex: none; width: 50px; text-align: right; color: var(--color); }
    .bar { width: 36%; height: 8px; border-radius: 4px; background: ${palette.divider}; }
    .bar > div { height: 100%; border-radius: 4px; background: var(--graphic); }

    .category-heading { margin-top: 12px; padding: 7px 12px; border-radius: 8px; background: ${tones.info.tint}; }
    .answer { align-items: baseline; padding: 6px 12px; border-bottom: 1px solid ${palette.divider}; }
    .answer .number { width: 22px; }
    .answer .comment { color: ${palette.secondaryText}; }
    .answer .photos { margin: 6px 0 2px; }
    .answer .photo { width: 136px; height: 102px; }
</style>`;
