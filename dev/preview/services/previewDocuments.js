/** Creates a `share` service that downloads the file. */
export const createPreviewShare = ({ files }) => ({
    shareFile: async ({ uri }) => {
        const link = document.createElement("a");
        link.href = uri;
        link.download = files.getFileName(uri);
        link.click();
    },
});

/** Creates a `pdf` service that writes the printable HTML, since a page cannot encode a PDF. */
export const createPreviewPdf = ({ files }) => ({
    createPdf: async ({ html, fileName }) => ({
        uri: files.addTemporaryFile(
            `${fileName}.html`,
            new Blob([html], { type: "text/html" }),
        ),
    }),
});

const chooseFile = accept =>
    new Promise(resolve => {
        const input = document.createElement("input");
        input.type = "file";
        input.accept = accept;
        input.onchange = () => resolve(input.files[0]);
        input.oncancel = () => resolve(null);
        input.click();
    });

export const createPreviewDocumentPicker = ({ files }) => ({
    pickSpreadsheet: async () => {
        const file = await chooseFile(".csv,.xlsx");
        return (
            file && {
                uri: files.addTemporaryFile(file.name, file),
                name: file.name,
                type: file.type,
                bytes: file.size,
            }
        );
    },
});
