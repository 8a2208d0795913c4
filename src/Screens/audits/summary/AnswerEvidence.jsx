import { Text } from "react-native";
import { textStyles } from "../../../Config/theme";
import PhotoStrip from "../../common/photos/PhotoStrip";

const AnswerEvidence = ({ answer, hasLargePhotos }) => (
    <>
        {Boolean(answer.comment) && (
            <Text style={textStyles.secondary}>{`“${answer.comment}”`}</Text>
        )}
        {answer.photoIds.length > 0 && (
            <PhotoStrip
                key={answer.questionId}
                photoIds={answer.photoIds}
                isLarge={hasLargePhotos}
            />
        )}
    </>
);

export default AnswerEvidence;
