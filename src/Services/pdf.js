import { generatePDF } from "react-native-html-to-pdf";
import { palette } from "../Config/theme";
import { replaceSharedFile } from "./files";

const A4_POINTS = { width: 595, height: 842 };

// iOS defaults to a cream page without CSS backgrounds. Android ignores these options.
const IOS_PAGE_OPTIONS = {
    bgColor: palette.surface,
    shouldPrintBackgrounds: true,
    padding: 28,
};

export const pdf = {
    async createPdf({ html, fileName }) {
        const { filePath } = await generatePDF({
            html,
            ...A4_POINTS,
            ...IOS_PAGE_OPTIONS,
        });
        // Android appends random digits to the library's own `fileName` option.
        return { uri: await replaceSharedFile(filePath, `${fileName}.pdf`) };
    },
};
