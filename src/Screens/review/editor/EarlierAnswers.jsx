import { StyleSheet, View } from "react-native";
import { palette, radii, space, textStyles } from "../../../Config/theme";
import RejectionNotice from "../../audits/RejectionNotice";
import AnswerEvidence from "../../audits/summary/AnswerEvidence";
import AnswerLine from "../../audits/summary/AnswerLine";

/** The rejected revisions in an answer's `history`, latest first. */
const EarlierAnswers = ({ history }) =>
    history
        .map((revision, index) => {
            const label =
                history.length > 1
                    ? `Earlier answer ${index + 1}`
                    : "Earlier answer";
            return (
                <View
                    key={label}
                    role="group"
                    aria-label={label}
                    style={styles.revision}
                >
                    <AnswerLine
                        text={label}
                        textStyle={textStyles.label}
                        answer={revision}
                    />
                    <AnswerEvidence answer={revision} />
                    <RejectionNotice
                        answer={{ ...revision, qcState: "rejected" }}
                    />
                </View>
            );
        })
        .reverse();

const styles = StyleSheet.create({
    revision: {
        gap: space.sm,
        padding: space.md,
        borderWidth: 1,
        borderColor: palette.outline,
        borderRadius: radii.button,
    },
});

export default EarlierAnswers;
