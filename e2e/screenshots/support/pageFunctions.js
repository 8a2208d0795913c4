// These run in the page, through `page.evaluate`, so they cannot refer to this module's scope.

/** Resolves once fonts and images have loaded and the DOM has stopped changing. */
export const waitUntilStable = async () => {
    const STABLE_FRAME_COUNT = 6;
    let frameCount = 0;
    const observer = new MutationObserver(() => {
        frameCount = 0;
    });
    observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
    });
    while (frameCount < STABLE_FRAME_COUNT) {
        await new Promise(requestAnimationFrame);
        const isLoaded =
            document.fonts.status === "loaded" &&
            [...document.images].every(image => image.complete);
        frameCount = isLoaded ? frameCount + 1 : 0;
    }
    observer.disconnect();
};

/** Returns the open screen's or sheet's scroll view, or undefined if its content fits. */
export const findScrollView = () =>
    [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].find(
        element =>
            element.scrollHeight > element.clientHeight &&
            getComputedStyle(element).overflowY === "auto",
    );

/** Scrolls `element` down by most of its height, and returns whether that revealed any content. */
export const scrollPageDown = element => {
    const BOTTOM_PADDING = 16;
    const previousOffset = element.scrollTop;
    element.scrollTop += element.clientHeight * 0.9;
    return element.scrollTop - previousOffset > BOTTOM_PADDING;
};

/** Describes each control that is narrower or shorter than `minSize`. */
export const listSmallTargets = minSize =>
    [
        ...document.querySelectorAll(
            `:is(input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch],
                [role=tab]):not([aria-hidden="true"] *, dialog *)`,
        ),
    ]
        .filter(
            element =>
                element.checkVisibility() &&
                Math.min(element.offsetWidth, element.offsetHeight) < minSize,
        )
        .map(
            ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
                `${ariaLabel ?? innerText}: ${offsetWidth}x${offsetHeight}`,
        );

/** Returns each text that extends past the window, except in a horizontal scroll view. */
export const listOverflowingTexts = () => {
    const isInHorizontalScrollView = element =>
        Boolean(element) &&
        (getComputedStyle(element).overflowX === "auto" ||
            isInHorizontalScrollView(element.parentElement));
    return [
        ...document.querySelectorAll(
            '[dir="auto"]:not([aria-hidden="true"] *)',
        ),
    ]
        .filter(
            element =>
                element.getBoundingClientRect().right > window.innerWidth &&
                !isInHorizontalScrollView(element),
        )
        .map(element => element.textContent);
};
