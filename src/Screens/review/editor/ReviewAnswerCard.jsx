import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import Badge from "../../../Components/Badge";
import Card from "../../../Components/Card";
import Row from "../../../Components/Row";
import { textStyles } from "../../../Config/theme";
import { SEVERITY_BADGES } from "../../../Domain/audits/display";
import { joinDetails } from "../../../Domain/text";
import RepeatFindingNotice from "../../audits/RepeatFindingNotice";
import AnswerEvidence from "../../audits/summary/AnswerEvidence";
import AnswerLine from "../../audits/summary/AnswerLine";
import DecisionControls from "./DecisionControls";
import EarlierAnswers from "./EarlierAnswers";
import FlagNotices from "./FlagNotices";

const ReviewAnswerCard = ({ editor, item, previousAudit, onRequestReason }) => {
    const { question, answer, flags } = item;
    const label = `Question ${question.number}`;
    return (
        <Card role="group" aria-label={label}>
            <Row>
                <Text style={styles.caption}>
                    {joinDetails(question.categoryName, label)}
                </Text>
                <Badge {...SEVERITY_BADGES[question.severity]} />
            </Row>
            <AnswerLine
                text={question.text}
                textStyle={textStyles.rowTitle}
                answer={answer}
            />
            <AnswerEvidence answer={answer} hasLargePhotos />
            <FlagNotices flags={flags} />
            <RepeatFindingNotice
                answer={answer}
                previousAudit={previousAudit}
            />
            <EarlierAnswers key={question.id} history={answer.history} />
            <DecisionControls
                editor={editor}
                question={question}
                onRequestReason={onRequestReason}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    caption: { ...textStyles.caption, flex: 1 },
});

export default memo(ReviewAnswerCard);
