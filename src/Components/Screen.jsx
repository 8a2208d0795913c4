import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { createContext, useContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette } from "../Config/theme";
import ScreenHeader from "./ScreenHeader";

/** Provides the element that every screen shows below its header, such as the offline banner. */
export const ScreenBannerContext = createContext(null);

/**
 * The frame of every screen: header, banner, body and an optional `ScreenFooter`, clear of the safe
 * areas and the keyboard. `actions` are `IconButton`s; `headerContent` extends the blue header.
 */
const Screen = ({
    title,
    subtitle,
    actions,
    headerContent,
    footer,
    children,
}) => {
    const navigation = useNavigation();
    const banner = useContext(ScreenBannerContext);
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;
    const insets = useSafeAreaInsets();
    const bottomInset = isTab ? 0 : insets.bottom;
    return (
        // Edge-to-edge Android no longer resizes the window, so both platforms need padding.
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={styles.screen}
        >
            <ScreenHeader
                title={title}
                subtitle={subtitle}
                actions={actions}
                onBack={isTab ? undefined : navigation.goBack}
            >
                {headerContent}
            </ScreenHeader>
            {banner}
            <View style={styles.body}>{children}</View>
            <View
                style={[
                    Boolean(footer) && styles.footer,
                    { paddingBottom: bottomInset },
                ]}
            >
                {footer}
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    body: { flex: 1 },
    footer: { backgroundColor: palette.surface },
});

export default Screen;
