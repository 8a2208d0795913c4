import { useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { listInvalidIndexesByPage } from "../../../Domain/audits/pages";

/** Tracks the open page, and the question to scroll to. `scrollTarget.key` changes with each move. */
export const usePageNavigation = ({ editor, pages, photoErrors }) => {
    const pageIndex = useStore(editor, state => state.draft.pageIndex);
    const [scrollTarget, setScrollTarget] = useState({
        key: 0,
        questionIndex: 0,
    });
    const [showsErrors, setShowsErrors] = useState(false);
    const areErrorsCorrected = useStore(
        editor,
        ({ draft }) =>
            showsErrors &&
            listInvalidIndexesByPage(pages, draft.answers, photoErrors).flat()
                .length === 0,
    );

    const openPage = (index, questionIndex = 0) => {
        Keyboard.dismiss();
        editor.getState().setPageIndex(index);
        setScrollTarget(({ key }) => ({ key: key + 1, questionIndex }));
    };

    /** Highlights the questions that block submission, opens the first, and returns their count. */
    const showInvalidQuestions = () => {
        const indexesByPage = listInvalidIndexesByPage(
            pages,
            editor.getState().draft.answers,
            photoErrors,
        );
        const firstPageIndex = indexesByPage.findIndex(
            indexes => indexes.length > 0,
        );
        if (firstPageIndex !== -1) {
            setShowsErrors(true);
            openPage(firstPageIndex, indexesByPage[firstPageIndex][0]);
        }
        return indexesByPage.flat().length;
    };

    return {
        pageIndex,
        scrollTarget,
        showsErrors,
        areErrorsCorrected,
        openPage,
        showInvalidQuestions,
    };
};
