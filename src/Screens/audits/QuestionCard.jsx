import { useState } from "react";
import { Text } from "react-native";
import Badge from "../../Components/Badge";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import CardActions from "../../Components/CardActions";
import TextField from "../../Components/forms/TextField";
import Notice from "../../Components/Notice";
import Row from "../../Components/Row";
import { textStyles } from "../../Config/theme";
import { createEmptyAnswer } from "../../Domain/audits/draft";
import { SEVERITY_BADGES } from "../../Domain/audits/display";
import { validateComment } from "../../Domain/audits/pages";
import PhotoStrip from "../common/photos/PhotoStrip";
import { usePhotoPicker } from "../common/photos/usePhotoPicker";
import AnswerButtons from "./AnswerButtons";
import RejectionNotice from "./RejectionNotice";
import RepeatFindingNotice from "./RepeatFindingNotice";

/**
 * Edits the answer to `question`, from `listQuestions`. `onChange(questionId, getValues)` merges
 * `getValues(currentAnswer)` into it. The card keeps state, so in a recycling list it needs a `key`.
 * `onPhotoImportStart` is the `onImportStart` of `usePhotoPicker`.
 * `onAddPhoto` replaces the photo picker.
 */
const QuestionCard = ({
    question,
    answer = createEmptyAnswer(question.id),
    onChange,
    error,
    previousAudit,
    photoOwner,
    onPhotoImportStart,
    onAddPhoto,
    onCommentFocus,
    actions,
}) => {
    const [isCommentRequested, setIsCommentRequested] = useState(false);
    const picker = usePhotoPicker({
        owner: photoOwner,
        limit: question.maxPhotos - answer.photoIds.length,
        onImportStart: onPhotoImportStart,
        onPhotoAdded: photoId =>
            onChange(question.id, ({ photoIds }) => ({
                photoIds: [...photoIds, photoId],
            })),
    });

    const openPicker = onAddPhoto ?? picker.openPicker;
    const removePhoto = photoId =>
        onChange(question.id, ({ photoIds }) => ({
            photoIds: photoIds.filter(id => id !== photoId),
        }));
    // The field then stays open when its text is cleared.
    const focusComment = () => {
        setIsCommentRequested(true);
        onCommentFocus?.(question);
    };
    const showsComment = isCommentRequested || Boolean(answer.comment);
    const showsPhotos =
        question.photoRequired || answer.photoIds.length > 0 || picker.isAdding;
    const showsPhotoButton = !showsPhotos && question.maxPhotos > 0;

    return (
        <Card
            role="group"
            aria-label={`Question ${question.number}`}
            hasError={Boolean(error)}
        >
            <Row justifyContent="space-between">
                <Text
                    style={textStyles.caption}
                >{`Question ${question.number}`}</Text>
                <Row>
                    {question.photoRequired && (
                        <Badge
                            label="Photo required"
                            tone="info"
                            icon="camera-outline"
                        />
                    )}
                    <Badge {...SEVERITY_BADGES[question.severity]} />
                </Row>
            </Row>
            <Text style={textStyles.rowTitle}>{question.text}</Text>
            <RejectionNotice answer={answer} />
            <AnswerButtons
                label={question.text}
                value={answer.value}
                onChange={value => onChange(question.id, () => ({ value }))}
            />
            <RepeatFindingNotice
                answer={answer}
                previousAudit={previousAudit}
            />
            {Boolean(error) && <Notice tone="error" message={error} />}
            {showsPhotos && (
                <PhotoStrip
                    photoIds={answer.photoIds}
                    picker={{ ...picker, openPicker }}
                    maxCount={question.maxPhotos}
                    onRemove={removePhoto}
                />
            )}
            {showsComment && (
                <TextField
                    label="Comment"
                    placeholder="What did you see?"
                    multiline
                    autoFocus={isCommentRequested}
                    value={answer.comment ?? ""}
                    error={validateComment(answer.comment)}
                    onFocus={focusComment}
                    onChange={comment =>
                        onChange(question.id, () => ({ comment }))
                    }
                />
            )}
            {(!showsComment || showsPhotoButton || Boolean(actions)) && (
                <CardActions>
                    {!showsComment && (
                        <Button
                            variant="text"
                            icon="comment-outline"
                            label="Comment"
                            onPress={() => setIsCommentRequested(true)}
                        />
                    )}
                    {showsPhotoButton && (
                        <Button
                            variant="text"
                            icon="camera-outline"
                            label="Photo"
                            aria-label="Add photo"
                            onPress={openPicker}
                        />
                    )}
                    {actions}
                </CardActions>
            )}
            {picker.sheet}
        </Card>
    );
};

export default QuestionCard;
