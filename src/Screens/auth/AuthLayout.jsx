import {
    KeyboardAvoidingView,
    StyleSheet,
    Text,
    useWindowDimensions,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Card from "../../Components/Card";
import FormScrollView from "../../Components/forms/FormScrollView";
import GradientBackground from "../../Components/GradientBackground";
import Logo from "../../Components/Logo";
import {
    elevations,
    fontFamilies,
    palette,
    space,
    textStyles,
} from "../../Config/theme";

const MIN_WIDTH_FOR_WIDE_GUTTER = 360;

/** The card on a gradient that the signed-out screens share. */
const AuthLayout = ({ title, subtitle, children }) => {
    const insets = useSafeAreaInsets();
    const { width, fontScale } = useWindowDimensions();
    const gutter = {
        paddingHorizontal:
            width / fontScale < MIN_WIDTH_FOR_WIDE_GUTTER ? space.md : space.xl,
    };
    return (
        <View style={styles.screen}>
            <GradientBackground />
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.screen, { paddingTop: insets.top }]}
            >
                <FormScrollView
                    contentContainerStyle={[
                        styles.content,
                        gutter,
                        { paddingBottom: insets.bottom + space.xl },
                    ]}
                >
                    <Card style={[styles.card, gutter]}>
                        <View style={styles.header}>
                            <Logo size={72} />
                            <Text
                                role="heading"
                                maxFontSizeMultiplier={1.5}
                                style={styles.title}
                            >
                                {title}
                            </Text>
                            <Text style={styles.subtitle}>{subtitle}</Text>
                        </View>
                        {children}
                    </Card>
                </FormScrollView>
            </KeyboardAvoidingView>
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingTop: space.xl,
    },
    card: {
        ...elevations.floating,
        width: "100%",
        maxWidth: 420,
        gap: space.lg,
        paddingTop: space.xxl,
    },
    header: { alignItems: "center", marginBottom: space.sm },
    title: {
        ...textStyles.display,
        marginTop: space.md,
        fontFamily: fontFamilies.bold,
        color: palette.link,
        textAlign: "center",
    },
    subtitle: { ...textStyles.secondary, textAlign: "center" },
});

export default AuthLayout;
