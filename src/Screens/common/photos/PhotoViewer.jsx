import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../../../Components/Icon";
import IconButton from "../../../Components/IconButton";
import Overlay from "../../../Components/overlays/Overlay";
import ZoomableImage from "../../../Components/ZoomableImage";
import { palette, space, textStyles } from "../../../Config/theme";
import { usePhotoImage } from "./usePhotoImage";

/** The full-screen viewer. `onRemove(photoId)` adds the Remove button. */
const PhotoViewer = ({ photoIds, initialIndex, onRemove, onClose }) => {
    const insets = useSafeAreaInsets();
    const [index, setIndex] = useState(initialIndex);
    const photoId = photoIds[index];
    const { source, hasFailed, onError } = usePhotoImage(photoId, {
        isThumbnail: false,
    });
    const title = `Photo ${index + 1} of ${photoIds.length}`;
    return (
        <Overlay onClose={onClose}>
            <View
                role="dialog"
                aria-label={title}
                onAccessibilityEscape={onClose}
                collapsable={false}
                style={[
                    styles.viewer,
                    { paddingTop: insets.top, paddingBottom: insets.bottom },
                ]}
            >
                <View style={styles.bar}>
                    <IconButton icon="close" label="Close" onPress={onClose} />
                    <Text role="heading" style={styles.title}>
                        {title}
                    </Text>
                    {onRemove && (
                        <IconButton
                            icon="trash-can-outline"
                            label="Remove photo"
                            onPress={() => onRemove(photoId)}
                        />
                    )}
                </View>
                {source ? (
                    <ZoomableImage
                        key={photoId}
                        aria-label={title}
                        source={source}
                        onError={onError}
                    />
                ) : (
                    <View style={styles.fallback}>
                        <Icon
                            name={
                                hasFailed
                                    ? "image-off-outline"
                                    : "image-outline"
                            }
                            size={48}
                            color={palette.outline}
                        />
                        {hasFailed && (
                            <Text style={styles.hint}>
                                This photo isn't on your phone and couldn't be
                                downloaded.
                            </Text>
                        )}
                    </View>
                )}
                <View style={styles.bar}>
                    <IconButton
                        icon="chevron-left"
                        label="Previous photo"
                        disabled={index === 0}
                        onPress={() => setIndex(index - 1)}
                    />
                    <Text style={[styles.hint, styles.fill]}>
                        Pinch or double-tap to zoom
                    </Text>
                    <IconButton
                        icon="chevron-right"
                        label="Next photo"
                        disabled={index === photoIds.length - 1}
                        onPress={() => setIndex(index + 1)}
                    />
                </View>
            </View>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: palette.viewerBackground },
    bar: { flexDirection: "row", alignItems: "center", padding: space.xs },
    title: { ...textStyles.heading, flex: 1, color: palette.inverseText },
    fallback: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.md,
        padding: space.xl,
    },
    hint: {
        ...textStyles.caption,
        color: palette.outline,
        textAlign: "center",
    },
    fill: { flex: 1 },
});

export default PhotoViewer;
