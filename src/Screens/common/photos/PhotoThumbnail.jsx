import { Image, StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import IconTile from "../../../Components/IconTile";
import Touchable from "../../../Components/Touchable";
import { palette, radii, space } from "../../../Config/theme";
import { usePhotoUploadState } from "../../../Queries/photos";
import { usePhotoImage } from "./usePhotoImage";

const UPLOAD_MARKERS = {
    local: { icon: "cellphone", tone: "neutral", label: "saved on this phone" },
    uploading: {
        icon: "cloud-upload-outline",
        tone: "info",
        label: "uploading",
    },
    failed: {
        icon: "exclamation-thick",
        tone: "error",
        label: "upload failed",
    },
};

const PhotoThumbnail = ({ photoId, label, style, onPress }) => {
    const { source, hasFailed, onError } = usePhotoImage(photoId, {
        isThumbnail: true,
    });
    const marker = UPLOAD_MARKERS[usePhotoUploadState(photoId)];
    return (
        <Touchable
            aria-label={marker ? `${label}, ${marker.label}` : label}
            onPress={onPress}
            style={[styles.thumbnail, style]}
        >
            <Icon name={hasFailed ? "image-off-outline" : "image-outline"} />
            {source && (
                <Image
                    aria-hidden
                    source={source}
                    resizeMethod="resize"
                    onError={onError}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {marker && (
                <View style={styles.marker}>
                    <IconTile
                        icon={marker.icon}
                        tone={marker.tone}
                        size={20}
                        isRound
                    />
                </View>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    thumbnail: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radii.input,
        backgroundColor: palette.imagePlaceholder,
    },
    marker: { position: "absolute", right: space.xs, bottom: space.xs },
});

export default PhotoThumbnail;
