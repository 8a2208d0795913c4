import { useState } from "react";
import Card from "../../../../Components/Card";
import ListRow from "../../../../Components/ListRow";
import BottomSheet from "../../../../Components/overlays/BottomSheet";
import RecordList from "../../../../Components/RecordList";
import RowGroup from "../../../../Components/RowGroup";
import { describeRejection } from "../../../../Domain/stores/importFields";

const INLINE_ROW_COUNT = 3;

const getRejectionKey = rejection => String(rejection.rowNumber);

const RejectionRow = ({ rejection }) => (
    <ListRow
        icon="table-row-remove"
        tone="error"
        title={`Row ${rejection.rowNumber}`}
        subtitle={describeRejection(rejection)}
    />
);

const RejectionsCard = ({ rejections }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (rejections.length === 0) {
        return null;
    }
    return (
        <Card
            title="Rejected rows"
            action={
                rejections.length > INLINE_ROW_COUNT && {
                    label: "See all",
                    onPress: () => setIsSheetOpen(true),
                }
            }
        >
            <RowGroup>
                {rejections.slice(0, INLINE_ROW_COUNT).map(rejection => (
                    <RejectionRow
                        key={rejection.rowNumber}
                        rejection={rejection}
                    />
                ))}
            </RowGroup>
            {isSheetOpen && (
                <BottomSheet
                    title="Rejected rows"
                    isFullHeight
                    onClose={() => setIsSheetOpen(false)}
                >
                    <RecordList
                        items={rejections}
                        keyExtractor={getRejectionKey}
                        renderItem={rejection => (
                            <RejectionRow rejection={rejection} />
                        )}
                    />
                </BottomSheet>
            )}
        </Card>
    );
};

export default RejectionsCard;
