import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Notice from "../../Components/Notice";
import ScreenScroll from "../../Components/ScreenScroll";
import EmptyState from "../../Components/states/EmptyState";
import { palette, radii, space } from "../../Config/theme";
import { createMapPins } from "../../Domain/visits/mapPins";
import { useServices } from "../../Services/ServicesContext";
import { useOpenVisit } from "./useOpenVisit";

const PlanMap = ({ visits, now, onShowList }) => {
    const { StoreMap } = useServices();
    const openVisit = useOpenVisit();
    const [loadState, setLoadState] = useState("loading");
    const [attemptCount, setAttemptCount] = useState(1);

    if (!StoreMap) {
        return (
            <ScreenScroll>
                <EmptyState
                    icon="map-outline"
                    tone="neutral"
                    title="The map isn't set up"
                    message="This version of the app has no map. The list has every store and its distance."
                    action={{ label: "Show list", onPress: onShowList }}
                />
            </ScreenScroll>
        );
    }

    const reloadMap = () => {
        setLoadState("loading");
        setAttemptCount(count => count + 1);
    };
    // An error after a successful load concerns a single tile.
    const handleLoadError = () =>
        setLoadState(state => (state === "loaded" ? state : "failed"));

    return (
        <View style={styles.container}>
            {loadState === "failed" && (
                <ScrollView style={styles.notice}>
                    <Notice
                        tone="warning"
                        title="Couldn't load the map"
                        message="The list works without signal."
                        action={{ label: "Retry", onPress: reloadMap }}
                    />
                </ScrollView>
            )}
            <View style={styles.map}>
                <StoreMap
                    key={attemptCount}
                    pins={createMapPins(visits, now)}
                    onPinPress={visitId =>
                        openVisit(visits.find(({ id }) => id === visitId))
                    }
                    onLoad={() => setLoadState("loaded")}
                    onLoadError={handleLoadError}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { flex: 1, gap: space.md },
    notice: { flexGrow: 0 },
    map: {
        flex: 1,
        overflow: "hidden",
        borderRadius: radii.card,
        backgroundColor: palette.divider,
    },
});

export default PlanMap;
