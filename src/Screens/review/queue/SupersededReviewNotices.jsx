import { useNavigation } from "@react-navigation/native";
import Notice from "../../../Components/Notice";

const SupersededReviewNotices = ({ reviews }) => {
    const navigation = useNavigation();
    return reviews.map(({ auditId, store }) => (
        <Notice
            key={auditId}
            tone="warning"
            title={store?.name}
            message="Someone else closed this audit's review, so yours wasn't applied."
            action={{
                label: "See what happened",
                onPress: () => navigation.navigate("QcReview", { auditId }),
            }}
        />
    ));
};

export default SupersededReviewNotices;
