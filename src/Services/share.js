import Share from "react-native-share";

export const share = {
    async shareFile({ uri, mimeType, title }) {
        await Share.open({
            url: uri,
            type: mimeType,
            title,
            subject: title,
            failOnCancel: false,
        });
    },
};
