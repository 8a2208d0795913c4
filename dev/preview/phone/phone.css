:root {
    --status-bar-height: 40px;
    --home-bar-height: 22px;

    @media (max-height: 600px) {
        --status-bar-height: 22px;
        --home-bar-height: 0px;
    }
}

/* A phone draws neither permanent scroll bars nor a focus ring around a text input. */
#root:not(:has(.desktop)) {
    * {
        scrollbar-width: none;
    }

    input,
    textarea {
        outline: none;
    }
}

/* A covered screen keeps its layout, as on a phone. Otherwise a list measures its rows as 0 px high and renders all of them. */
#root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that uses it. */
body:has(.system-bars) > [style*="safe-area-inset"] {
    padding-top: var(--status-bar-height) !important;
    padding-bottom: var(--home-bar-height) !important;
}

.system-bars {
    position: fixed;
    inset: 0;
    pointer-events: none;
}

.status-bar {
    display: flex;
    align-items: center;
    gap: 4px;
    height: var(--status-bar-height);
    padding: 0 28px;
    color: var(--inverseText);
    font: 13px Poppins-SemiBold;

    time {
        flex: 1;
    }
}

.home-bar {
    position: absolute;
    bottom: calc(var(--home-bar-height) - 15px);
    left: 33%;
    width: 34%;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
}

.system-dialog {
    display: grid;
    gap: 12px;
    width: 100%;
    max-width: none;
    margin: auto 0 0;
    padding: 20px 16px 32px;
    border: 0;
    border-radius: 24px 24px 0 0;
    color: inherit;

    &::backdrop {
        background: var(--scrim);
    }

    footer {
        display: flex;
        gap: 12px;
    }

    .button {
        flex: 1;
        min-height: 48px;
    }
}

.sample-photos {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    align-items: start;
    gap: 10px;

    button {
        padding: 0;
        border: 0;
        background: none;
        color: inherit;
        font: 12px/2 Poppins-Medium;
        cursor: pointer;
    }

    img {
        display: block;
        width: 100%;
        aspect-ratio: 4 / 3;
        border-radius: 12px;
    }

    [aria-pressed="true"] img {
        outline: 3px solid var(--primary);
        outline-offset: 1px;
    }

    .button {
        display: grid;
        place-items: center;
        aspect-ratio: 4 / 3;
        border-style: dashed;
        text-align: center;
        white-space: normal;
    }
}
