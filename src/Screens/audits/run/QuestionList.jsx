import { useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import RecordList from "../../../Components/RecordList";
import DraftQuestionCard from "./DraftQuestionCard";
import { useIsKeyboardOpen } from "./useIsKeyboardOpen";

/** One page of questions, opened at `initialIndex`. `cardProps` go to each `DraftQuestionCard`. */
const QuestionList = ({ questions, initialIndex, header, ...cardProps }) => {
    const listRef = useRef(null);
    const focusedQuestionRef = useRef(null);
    const setFocusedQuestion = useCallback(question => {
        focusedQuestionRef.current = question;
    }, []);

    // Cards differ in height. `scrollToIndex` measures them, and `initialScrollIndex` only estimates.
    const scrollToInitialIndex = () =>
        initialIndex > 0 &&
        listRef.current?.scrollToIndex({
            index: initialIndex,
            animated: false,
        });

    // The keyboard shrinks the list: before its event on iOS, and after it on Android.
    const isKeyboardOpen = useIsKeyboardOpen();
    const scrollToFocusedComment = useCallback(() => {
        if (isKeyboardOpen) {
            listRef.current.scrollToItem({
                item: focusedQuestionRef.current,
                viewPosition: 1,
                animated: true,
            });
        }
    }, [isKeyboardOpen]);
    useEffect(scrollToFocusedComment, [scrollToFocusedComment]);

    return (
        <View style={styles.list} onLayout={scrollToFocusedComment}>
            <RecordList
                ref={listRef}
                items={questions}
                header={header}
                onLoad={scrollToInitialIndex}
                renderItem={question => (
                    <DraftQuestionCard
                        key={question.id}
                        question={question}
                        onCommentFocus={setFocusedQuestion}
                        {...cardProps}
                    />
                )}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    list: { flex: 1 },
});

export default QuestionList;
