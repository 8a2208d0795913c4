import path from "node:path";
import { expect, test } from "@playwright/test";
import { ROOT_DIRECTORY } from "../../../scripts/environment";
import { FONT_SCALE, VIEWPORTS } from "./options";
import {
    findScrollView,
    listOverflowingTexts,
    listSmallTargets,
    scrollPageDown,
    waitUntilStable,
} from "./pageFunctions";

const MIN_TARGET_SIZE = 48;

const getImagePath = ({ width, height }, fileName) =>
    path.join(
        ROOT_DIRECTORY,
        "screenshots",
        `${width}x${height}${FONT_SCALE === 1 ? "" : `-text-${FONT_SCALE}x`}`,
        path.basename(test.info().file, ".scenes.js"),
        `${fileName}.png`,
    );

const saveImage = async (page, fileName) => {
    await page.evaluate(waitUntilStable);
    const imagePath = getImagePath(page.viewportSize(), fileName);
    await page.screenshot({ path: imagePath });
    const smallTargets = await page.evaluate(listSmallTargets, MIN_TARGET_SIZE);
    expect
        .soft(smallTargets, `Small touch targets in ${imagePath}`)
        .toEqual([]);
    const overflowingTexts = await page.evaluate(listOverflowingTexts);
    expect
        .soft(overflowingTexts, `Overflowing text in ${imagePath}`)
        .toEqual([]);
};

const saveScrolledImages = async (page, name, maxPageCount) => {
    const scrollView = (await page.evaluateHandle(findScrollView)).asElement();
    for (let pageNumber = 2; pageNumber <= maxPageCount; pageNumber += 1) {
        if (!(await scrollView?.evaluate(scrollPageDown))) {
            break;
        }
        await saveImage(page, `${name}-${pageNumber}`);
    }
    await scrollView?.evaluate(element => {
        element.scrollTop = 0;
    });
};

/**
 * Saves the current state of `app`, a page object, at each viewport, and checks its layout.
 * A long screen is scrolled for up to `maxPageCount` images. Unless `isLoading`, it first waits for
 * skeletons to disappear.
 */
export const captureScene = async (
    { page },
    name,
    { maxPageCount = 1, isLoading = false } = {},
) => {
    if (!isLoading) {
        await expect(
            page.getByRole("progressbar", { name: "Loading", exact: true }),
        ).toHaveCount(0);
    }
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await saveImage(page, name);
        if (maxPageCount > 1) {
            await saveScrolledImages(page, name, maxPageCount);
        }
    }
    await page.setViewportSize(VIEWPORTS[0]);
};

/** Presses `buttonName`, captures the sheet that it opens, and closes it. */
export const captureSheet = async (app, buttonName, name, options) => {
    await app.getButton(buttonName).first().click();
    await app.page.getByRole("dialog").waitFor();
    await captureScene(app, name, options);
    await app.pressButton("Close");
};

/** Presses `buttonName`, captures the screen that it opens, and goes back. */
export const captureScreen = async (app, buttonName, name, options) => {
    await app.getButton(buttonName).first().click();
    await captureScene(app, name, options);
    await app.pressButton("Go back");
};

/** Captures the open list with a search that matches nothing, and clears the search. */
export const captureNoResults = async (app, name) => {
    await app.page.getByRole("searchbox").fill("zebra");
    await app.getText("No matches").waitFor();
    await captureScene(app, name);
    await app.pressButton("Clear search");
};
