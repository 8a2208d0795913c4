import { useWindowDimensions } from "react-native";

// The window's width in units of the text size, below which words break in a shared row.
const MIN_WIDTH_FOR_COLUMNS = 270;

/** Returns whether the system text size requires side-by-side content to stack. */
export const useIsLargeText = () => {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
};
