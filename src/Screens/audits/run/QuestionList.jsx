import { useRef } from "react";
import RecordList from "../../../Components/RecordList";
import DraftQuestionCard from "./DraftQuestionCard";

/** One page of questions, opened at `initialIndex`. `cardProps` go to each `DraftQuestionCard`. */
const QuestionList = ({ questions, initialIndex, header, ...cardProps }) => {
    const listRef = useRef(null);
    // Cards differ in height. `scrollToIndex` measures them, and `initialScrollIndex` only estimates.
    const scrollToInitialIndex = () =>
        initialIndex > 0 &&
        listRef.current?.scrollToIndex({
            index: initialIndex,
            animated: false,
        });
    return (
        <RecordList
            ref={listRef}
            items={questions}
            header={header}
            onLoad={scrollToInitialIndex}
            renderItem={question => (
                <DraftQuestionCard
                    key={question.id}
                    question={question}
                    {...cardProps}
                />
            )}
        />
    );
};

export default QuestionList;
