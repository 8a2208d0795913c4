import { StyleSheet, Text, View } from "react-native";
import Card from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import { palette, radii, space, textStyles } from "../../Config/theme";
import { describeEvent } from "../../Domain/tickets/timeline";
import PhotoStrip from "../common/photos/PhotoStrip";
import { useCurrentTime } from "../common/useCurrentTime";

const TimelineRow = ({
    icon,
    tone = "neutral",
    title,
    note,
    photoIds,
    caption,
    isLast,
}) => (
    <View style={styles.row}>
        <View style={styles.marker}>
            <IconTile icon={icon} tone={tone} size={32} isRound />
            {!isLast && <View style={styles.connector} />}
        </View>
        <View style={[styles.content, !isLast && styles.spacedContent]}>
            <View>
                <Text selectable style={textStyles.body}>
                    {title}
                </Text>
                <Text style={textStyles.caption}>{caption}</Text>
            </View>
            {Boolean(note) && (
                <Text selectable style={styles.note}>
                    {note}
                </Text>
            )}
            {photoIds?.length > 0 && <PhotoStrip photoIds={photoIds} />}
        </View>
    </View>
);

const TicketTimelineCard = ({ events, getUserName }) => {
    const now = useCurrentTime();
    return (
        <Card title="Timeline">
            <View>
                {events.map((event, index) => (
                    <TimelineRow
                        key={event.id}
                        {...describeEvent(event, getUserName, now)}
                        isLast={index === events.length - 1}
                    />
                ))}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.md },
    marker: { alignItems: "center" },
    connector: { flex: 1, width: 2, backgroundColor: palette.outline },
    content: { flex: 1, gap: space.sm },
    spacedContent: { paddingBottom: space.md },
    note: {
        ...textStyles.body,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radii.input,
        backgroundColor: palette.background,
    },
});

export default TicketTimelineCard;
