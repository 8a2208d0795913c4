// Renders the launcher icons and launch screen images from assets/images/logo.svg.
const fs = require("node:fs");
const path = require("node:path");
const sharp = require("sharp");
const { ROOT_DIRECTORY } = require("./environment");

const ANDROID_DIRECTORY = "android/app/src/main/res";
const IOS_DIRECTORY = "ios/Aislemark/Images.xcassets";

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_SIZE = 288;

const logoSvg = fs.readFileSync(
    path.join(ROOT_DIRECTORY, "assets/images/logo.svg"),
    "utf8",
);

// iOS applies its own corner mask.
const squareSvg = logoSvg.replace(/ rx="\d+"/, "");

// No tile, and a margin that keeps the mark inside Android's circular safe zone.
const foregroundSvg = logoSvg
    .replace(/<rect id="tile".*?\/>/, "")
    .replace('viewBox="0 0 96 96"', 'viewBox="-30 -32 156 156"');

const renderPng = (svg, sizePx) => sharp(Buffer.from(svg)).resize(sizePx).png();

const androidImages = Object.entries(ANDROID_SCALES).flatMap(
    ([density, scale]) => [
        [
            `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
            renderPng(logoSvg, 48 * scale),
        ],
        [
            `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
            renderPng(foregroundSvg, 108 * scale),
        ],
        [
            `${ANDROID_DIRECTORY}/drawable-${density}/launch_logo.png`,
            renderPng(foregroundSvg, LAUNCH_LOGO_SIZE * scale),
        ],
    ],
);

const iosImages = [
    // The App Store rejects an icon that has an alpha channel.
    [
        `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
        renderPng(squareSvg, 1024).removeAlpha(),
    ],
    ...IOS_SCALES.map(scale => [
        `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
        renderPng(foregroundSvg, LAUNCH_LOGO_SIZE * scale),
    ]),
];

const writeImages = async () => {
    for (const [relativePath, image] of [...androidImages, ...iosImages]) {
        const outputPath = path.join(ROOT_DIRECTORY, relativePath);
        fs.mkdirSync(path.dirname(outputPath), { recursive: true });
        await image.toFile(outputPath);
        console.log(relativePath);
    }
};

writeImages();
