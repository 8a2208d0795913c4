import { useCallback, useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { space } from "../../Config/theme";

// Leaves room for a field's label above it, or its error below it.
const FIELD_MARGIN = space.xxl;

/**
 * A `ScrollView` that keeps its focused input visible. `KeyboardAvoidingView` only shrinks the view,
 * which can leave the input below its lower edge.
 */
const FormScrollView = scrollViewProps => {
    const scrollViewRef = useRef(null);
    const viewportRef = useRef({ offset: 0, height: 0 });

    const scrollToFocusedInput = useCallback(() => {
        const scrollToInput = (left, top, width, height) => {
            const viewport = viewportRef.current;
            const offset = Math.min(
                top + height + FIELD_MARGIN - viewport.height,
                top - FIELD_MARGIN,
            );
            if (offset > viewport.offset) {
                scrollViewRef.current?.scrollTo({ y: offset });
            }
        };
        // `measureLayout` does not call back for an input outside this view.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
            scrollViewRef.current.getInnerViewRef(),
            scrollToInput,
        );
    }, []);

    // The view shrinks before the keyboard's event on iOS, and after it on Android.
    useEffect(() => {
        const subscription = Keyboard.addListener(
            "keyboardDidShow",
            scrollToFocusedInput,
        );
        return () => subscription.remove();
    }, [scrollToFocusedInput]);

    const handleLayout = event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        if (Keyboard.isVisible()) {
            scrollToFocusedInput();
        }
    };

    const handleScroll = event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    };

    return (
        <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={handleLayout}
            onScroll={handleScroll}
            scrollEventThrottle={100}
            {...scrollViewProps}
        />
    );
};

export default FormScrollView;
