import { Fragment } from "react";
import Card from "../../../Components/Card";
import RowGroup from "../../../Components/RowGroup";
import { isRejectedAnswer } from "../../../Domain/audits/draft";
import { formatCount } from "../../../Domain/text";
import RejectionNotice from "../RejectionNotice";
import AnswerLine from "./AnswerLine";

const RejectedAnswersCard = ({ items }) => {
    const rejectedItems = items.filter(({ answer }) =>
        isRejectedAnswer(answer),
    );
    return (
        <Card
            hasError
            title={`${formatCount(rejectedItems.length, "answer")} to fix`}
        >
            <RowGroup>
                {rejectedItems.map(({ id, question, answer }) => (
                    <Fragment key={id}>
                        <AnswerLine text={question.text} answer={answer} />
                        <RejectionNotice answer={answer} />
                    </Fragment>
                ))}
            </RowGroup>
        </Card>
    );
};

export default RejectedAnswersCard;
