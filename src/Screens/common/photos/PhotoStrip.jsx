import { useState } from "react";
import { ActivityIndicator, StyleSheet, Text } from "react-native";
import Icon from "../../../Components/Icon";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import Row from "../../../Components/Row";
import Touchable from "../../../Components/Touchable";
import { palette, radii, textStyles } from "../../../Config/theme";
import PhotoThumbnail from "./PhotoThumbnail";
import PhotoViewer from "./PhotoViewer";

/**
 * Thumbnails that open the viewer. To make it editable, pass `picker` (from `usePhotoPicker`),
 * `maxCount` and `onRemove(photoId)`.
 */
const PhotoStrip = ({
    photoIds,
    isLarge = false,
    picker,
    maxCount,
    onRemove,
}) => {
    const requestConfirmation = useConfirm();
    const [viewerIndex, setViewerIndex] = useState(null);

    const removePhoto = async photoId => {
        const isConfirmed = await requestConfirmation({
            title: "Remove this photo?",
            message: "You can add another one afterwards.",
            confirmLabel: "Remove",
            isDestructive: true,
        });
        if (isConfirmed) {
            setViewerIndex(null);
            await onRemove(photoId);
        }
    };

    return (
        <Row>
            {photoIds.map((photoId, index) => (
                <PhotoThumbnail
                    key={photoId}
                    photoId={photoId}
                    label={`Photo ${index + 1}`}
                    style={isLarge ? styles.large : styles.small}
                    onPress={() => setViewerIndex(index)}
                />
            ))}
            {picker && photoIds.length < maxCount && (
                <Touchable
                    aria-label="Add photo"
                    aria-busy={picker.isAdding}
                    onPress={picker.openPicker}
                    style={[styles.small, styles.addButton]}
                >
                    {picker.isAdding ? (
                        <ActivityIndicator aria-hidden color={palette.link} />
                    ) : (
                        <Icon
                            name="camera-plus-outline"
                            size={24}
                            color={palette.link}
                        />
                    )}
                </Touchable>
            )}
            {picker && (
                <Text
                    style={textStyles.caption}
                >{`${photoIds.length} of ${maxCount}`}</Text>
            )}
            {viewerIndex !== null && (
                <PhotoViewer
                    photoIds={photoIds}
                    initialIndex={viewerIndex}
                    onRemove={onRemove && removePhoto}
                    onClose={() => setViewerIndex(null)}
                />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    small: { width: 64, height: 64 },
    large: { width: "48%", aspectRatio: 4 / 3 },
    addButton: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.input,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: palette.graphicLight,
    },
});

export default PhotoStrip;
