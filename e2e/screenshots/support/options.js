const {
    SCREENSHOT_SIZES = "390x844,320x568",
    SCREENSHOT_FONT_SCALE = "1",
    SCREENSHOT_PIXEL_RATIO = "1",
} = process.env;

export const VIEWPORTS = SCREENSHOT_SIZES.split(",").map(size => {
    const [width, height] = size.split("x").map(Number);
    return { width, height };
});

export const FONT_SCALE = Number(SCREENSHOT_FONT_SCALE);

export const PIXEL_RATIO = Number(SCREENSHOT_PIXEL_RATIO);
