import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import Card from "../../Components/Card";
import ChipGroup from "../../Components/ChipGroup";
import RecordList from "../../Components/RecordList";
import Row from "../../Components/Row";
import { MAX_BAR_FONT_SCALE, space, textStyles } from "../../Config/theme";
import { formatCount } from "../../Domain/text";
import { useRequestSync } from "../../Queries/sync";
import PlanMap from "./PlanMap";
import { useCurrentPosition } from "./useCurrentPosition";
import { useOpenVisit } from "./useOpenVisit";
import VisitRow from "./VisitRow";

const VIEW_OPTIONS = [
    { value: "list", label: "List", icon: "format-list-bulleted" },
    { value: "map", label: "Map", icon: "map-outline" },
];

/** One date's `visits`, as a list or on a map. */
const PlanVisits = ({ visits, now, emptyState }) => {
    const [viewName, setViewName] = useState("list");
    const position = useCurrentPosition();
    const openVisit = useOpenVisit();
    const requestSync = useRequestSync();
    const hasVisits = visits.length > 0;

    return (
        <>
            {hasVisits && (
                <Row justifyContent="space-between" style={styles.toolbar}>
                    <Text
                        role="heading"
                        aria-level={2}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={textStyles.heading}
                    >
                        {formatCount(visits.length, "visit")}
                    </Text>
                    <ChipGroup
                        label="View"
                        options={VIEW_OPTIONS}
                        value={viewName}
                        onChange={setViewName}
                    />
                </Row>
            )}
            {hasVisits && viewName === "map" ? (
                <View style={styles.map}>
                    <PlanMap
                        visits={visits}
                        now={now}
                        onShowList={() => setViewName("list")}
                    />
                </View>
            ) : (
                <RecordList
                    items={visits}
                    renderItem={visit => (
                        <Card onPress={() => openVisit(visit)}>
                            <VisitRow
                                visit={visit}
                                now={now}
                                position={position}
                            />
                        </Card>
                    )}
                    emptyState={emptyState}
                    onRefresh={requestSync}
                    contentContainerStyle={styles.list}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    toolbar: {
        flexShrink: 0,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
    },
    list: { paddingBottom: space.md },
    map: { flex: 1, padding: space.lg, paddingTop: space.md / 2 },
});

export default PlanVisits;
