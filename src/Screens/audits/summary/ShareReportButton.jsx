import IconButton from "../../../Components/IconButton";
import { useShareAuditReport } from "../../../Queries/reports";

const ShareReportButton = ({ audit, store, template }) => {
    const shareReport = useShareAuditReport({ audit, store, template });
    return (
        <IconButton
            icon="share-variant-outline"
            label="Share PDF report"
            onPress={shareReport}
        />
    );
};

export default ShareReportButton;
