/** Creates a `pdf` service whose files contain the source HTML. */
export const createFakePdf = ({ files }) => {
    const createdPdfs = [];
    return {
        createPdf: async ({ html, fileName }) => {
            createdPdfs.push({ html, fileName });
            return { uri: files.addTemporaryFile(`${fileName}.pdf`, html) };
        },

        createdPdfs,
    };
};
