import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Badge from "../../Components/Badge";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import CardActions from "../../Components/CardActions";
import ListRow from "../../Components/ListRow";
import Notice from "../../Components/Notice";
import { useConfirm } from "../../Components/overlays/ConfirmProvider";
import { textStyles } from "../../Config/theme";
import { formatDateTime } from "../../Domain/dates";
import { isConflicted, needsAttention } from "../../Domain/outboxOrder";
import { formatCount, joinDetails } from "../../Domain/text";
import { useCurrentUser } from "../../Queries/session";
import {
    useDiscardItem,
    useRetryItem,
    useSyncStatus,
} from "../../Queries/sync";
import PhotoStrip from "../common/photos/PhotoStrip";
import { getCorrectionRoute } from "./correctionRoutes";
import { getEntryBadge, getEntryErrorMessages } from "./outboxEntryStatus";

const describeProgress = ({ item, photos }) => {
    const uploadedCount = photos.filter(
        photo => photo.uploadState === "uploaded",
    ).length;
    return joinDetails(
        formatDateTime(item.createdAt),
        photos.length > 0 &&
            `${uploadedCount} of ${formatCount(photos.length, "photo")} sent`,
    );
};

const OutboxEntryCard = ({ entry }) => {
    const { item, description, photos, blockingTitle } = entry;
    const navigation = useNavigation();
    const user = useCurrentUser();
    const requestConfirmation = useConfirm();
    const retryItem = useRetryItem();
    const discardItem = useDiscardItem();
    const isSending = useSyncStatus(status => status.sendingItemId === item.id);
    const isUploading = useSyncStatus(status =>
        item.photoIds.some(id => status.uploadingPhotoIds.includes(id)),
    );
    const hasFailed = needsAttention(item, photos);
    const correctionRoute = hasFailed && getCorrectionRoute(item, user);
    const errorMessages = getEntryErrorMessages(entry);

    const correctItem = async () => {
        if (item.draftId) {
            await discardItem(item.id);
        }
        navigation.navigate(correctionRoute.name, correctionRoute.params);
    };

    const confirmDiscard = async () => {
        const isConfirmed = await requestConfirmation({
            title: "Discard this change?",
            message: item.draftId
                ? "It won't be sent. What you entered stays on this phone as a draft."
                : "It won't be sent, and what you entered will be deleted from this phone.",
            confirmLabel: "Discard",
            isDestructive: true,
        });
        if (isConfirmed) {
            await discardItem(item.id);
        }
    };

    return (
        <Card hasError={hasFailed}>
            <ListRow
                {...description}
                tone={hasFailed ? "error" : "info"}
                trailing={
                    <Badge
                        {...getEntryBadge(entry, { isSending, isUploading })}
                    />
                }
            />
            {photos.length > 0 && hasFailed && (
                <PhotoStrip photoIds={photos.map(photo => photo.id)} />
            )}
            <Text style={textStyles.caption}>{describeProgress(entry)}</Text>
            {blockingTitle && !hasFailed && (
                <Notice
                    tone="neutral"
                    icon="timer-sand"
                    message={`Will be sent after: ${blockingTitle}`}
                />
            )}
            {errorMessages.length > 0 && (
                <>
                    <Notice
                        tone={hasFailed ? "error" : "warning"}
                        message={errorMessages.join("\n")}
                    />
                    <CardActions>
                        {!isConflicted(item) && (
                            <Button
                                variant="text"
                                icon="refresh"
                                label="Retry"
                                onPress={() => retryItem(item)}
                            />
                        )}
                        {correctionRoute && (
                            <Button
                                variant="text"
                                icon="pencil-outline"
                                label="Correct"
                                onPress={correctItem}
                            />
                        )}
                        {hasFailed && (
                            <Button
                                variant="dangerText"
                                icon="trash-can-outline"
                                label="Discard"
                                onPress={confirmDiscard}
                            />
                        )}
                    </CardActions>
                </>
            )}
        </Card>
    );
};

export default OutboxEntryCard;
