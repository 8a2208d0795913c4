import { useStore } from "zustand";
import Badge from "../../../Components/Badge";
import Button from "../../../Components/Button";
import ListRow from "../../../Components/ListRow";
import BottomSheet from "../../../Components/overlays/BottomSheet";
import { listInvalidIndexesByPage } from "../../../Domain/audits/pages";

const PageOverviewSheet = ({
    title,
    editor,
    pages,
    photoErrors,
    onOpenPage,
    onDeleteDraft,
    onClose,
}) => {
    const { answers, pageIndex } = useStore(editor, state => state.draft);
    const invalidIndexesByPage = listInvalidIndexesByPage(
        pages,
        answers,
        photoErrors,
    );
    return (
        <BottomSheet title={title} onClose={onClose}>
            {pages.map(({ id, name, questions }, index) => {
                const completeCount =
                    questions.length - invalidIndexesByPage[index].length;
                const isComplete = completeCount === questions.length;
                return (
                    <ListRow
                        key={id}
                        icon={isComplete ? "check" : "progress-pencil"}
                        tone={isComplete ? "success" : "neutral"}
                        title={name}
                        subtitle={`${completeCount} of ${questions.length} complete`}
                        trailing={
                            index === pageIndex ? (
                                <Badge label="This page" tone="info" />
                            ) : undefined
                        }
                        onPress={() => {
                            onClose();
                            onOpenPage(index);
                        }}
                    />
                );
            })}
            <Button
                variant="dangerOutline"
                icon="trash-can-outline"
                label="Delete draft"
                onPress={() => {
                    onClose();
                    return onDeleteDraft();
                }}
            />
        </BottomSheet>
    );
};

export default PageOverviewSheet;
