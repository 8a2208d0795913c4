// react-native-web ignores the system text size. This module adds it, with React Native's rules.
import { createContext, useContext } from "react";
import * as Web from "react-native-web";

export * from "react-native-web";

const fontScale = import.meta.env.FONT_SCALE;

// A nested `Text` inherits its parent's limit.
const MultiplierContext = createContext(fontScale);

const useMultiplier = ({
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
}) =>
    Math.min(
        useContext(MultiplierContext),
        allowFontScaling ? maxFontSizeMultiplier : 1,
    );

const scaleStyle = (style, multiplier) => {
    const { fontSize, lineHeight } = Web.StyleSheet.flatten(style);
    return [
        style,
        fontSize && { fontSize: fontSize * multiplier },
        lineHeight && { lineHeight: lineHeight * multiplier },
    ];
};

export const Text = props => {
    const multiplier = useMultiplier(props);
    return (
        <MultiplierContext value={multiplier}>
            <Web.Text {...props} style={scaleStyle(props.style, multiplier)} />
        </MultiplierContext>
    );
};

export const TextInput = props => (
    <Web.TextInput
        {...props}
        style={scaleStyle(props.style, useMultiplier(props))}
    />
);

export const useWindowDimensions = () => ({
    ...Web.useWindowDimensions(),
    fontScale,
});
