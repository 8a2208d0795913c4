export const palette = {
    primary: "#1976D2",
    link: "#1565C0",
    graphic: "#2196F3",
    graphicLight: "#64B5F6",
    primaryOutline: "#BBDEFB",
    errorOutline: "#EF9A9A",
    accent: "#FFD54F",
    accentLight: "#FFE082",
    background: "#F5F5F5",
    surface: "#FFFFFF",
    divider: "#EEEEEE",
    outline: "#E0E0E0",
    outlineStrong: "#9E9E9E",
    imagePlaceholder: "#CFD8DC",
    text: "#212121",
    secondaryText: "#616161",
    placeholderText: "#757575",
    inverseText: "#FFFFFF",
    inverseSurface: "#424242",
    scrim: "rgba(0, 0, 0, 0.5)",
    viewerBackground: "#000000",
};

/** `color` is legible as text on `tint` and on white; `graphic` is for bars and rings only. */
export const tones = {
    success: { color: "#2E7D32", tint: "#E8F5E9", graphic: "#2E7D32" },
    error: { color: "#C62828", tint: "#FFEBEE", graphic: "#D32F2F" },
    warning: { color: "#9A4D00", tint: "#FFF3E0", graphic: "#F57C00" },
    info: { color: "#1565C0", tint: "#E3F2FD", graphic: "#2196F3" },
    indigo: { color: "#4338CA", tint: "#EEF0FF", graphic: "#4338CA" },
    neutral: { color: "#424242", tint: "#EAEAEA", graphic: "#9E9E9E" },
};

// One family per weight: with `fontWeight`, Android falls back to the system font.
export const fontFamilies = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semiBold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

const createTextStyle = (
    fontFamily,
    fontSize,
    lineHeight,
    color = palette.text,
) => ({
    fontFamily,
    fontSize,
    lineHeight,
    color,
    includeFontPadding: false,
});

export const textStyles = {
    display: createTextStyle(fontFamilies.semiBold, 24, 34),
    title: createTextStyle(fontFamilies.semiBold, 18, 26),
    heading: createTextStyle(fontFamilies.semiBold, 16, 24),
    rowTitle: createTextStyle(fontFamilies.medium, 15, 22),
    // A line height would misalign a single-line input on iOS.
    input: createTextStyle(fontFamilies.regular, 15),
    button: createTextStyle(fontFamilies.semiBold, 14, 21),
    label: createTextStyle(fontFamilies.medium, 14, 21),
    body: createTextStyle(fontFamilies.regular, 14, 21),
    secondary: createTextStyle(
        fontFamilies.regular,
        14,
        21,
        palette.secondaryText,
    ),
    badge: createTextStyle(fontFamilies.medium, 12, 18),
    caption: createTextStyle(
        fontFamilies.regular,
        12,
        18,
        palette.secondaryText,
    ),
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 8, button: 12, card: 16, sheet: 24, round: 999 };

export const elevations = {
    card: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.1)" },
    floating: { boxShadow: "0 4px 12px rgba(0, 0, 0, 0.22)" },
};

export const MIN_TOUCH_SIZE = 48;

/** Limits the system text size in bars that do not scroll, which would otherwise fill the screen. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The bottom padding that lets content scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;
