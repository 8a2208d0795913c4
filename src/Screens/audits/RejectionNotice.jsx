import Notice from "../../Components/Notice";
import { isRejectedAnswer } from "../../Domain/audits/draft";

const RejectionNotice = ({ answer }) =>
    isRejectedAnswer(answer) && (
        <Notice
            tone="error"
            icon="message-alert-outline"
            message={answer.qcReason}
        />
    );

export default RejectionNotice;
