import Screen from "../../Components/Screen";
import ScreenScroll from "../../Components/ScreenScroll";
import EmptyState from "../../Components/states/EmptyState";

const InvalidLinkScreen = ({ navigation }) => (
    <Screen title="Aislemark">
        <ScreenScroll>
            <EmptyState
                icon="link-variant-off"
                tone="neutral"
                title="This link can't be opened"
                message="It may be incomplete or mistyped. Ask the sender for a new one."
                action={{ label: "Close", onPress: navigation.goBack }}
            />
        </ScreenScroll>
    </Screen>
);

export default InvalidLinkScreen;
