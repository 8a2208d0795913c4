import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import ProgressBar from "../../../Components/ProgressBar";
import RowGroup from "../../../Components/RowGroup";
import { textStyles } from "../../../Config/theme";
import { hasModule } from "../../../Domain/access";
import { useSetUpProgress } from "../../../Queries/plans";
import { useCurrentUser } from "../../../Queries/session";
import { SET_UP_STEPS } from "../../manage/plans/setUpSteps";

/** The set-up steps that the user's modules allow, until all of them are done. */
const SetUpCard = () => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const { data: progress } = useSetUpProgress();
    const steps = SET_UP_STEPS.filter(step => hasModule(user, step.module));
    const nextStep = progress && steps.find(({ key }) => !progress[key]);
    if (!nextStep) {
        return null;
    }

    const doneCount = steps.filter(({ key }) => progress[key]).length;
    const renderStep = ({ key, icon, title, description, routeName }) =>
        progress[key] ? (
            <ListRow
                key={key}
                icon="check"
                tone="success"
                title={title}
                subtitle="Done"
            />
        ) : (
            <ListRow
                key={key}
                icon={icon}
                tone={key === nextStep.key ? "info" : "neutral"}
                title={title}
                subtitle={description}
                onPress={() => navigation.navigate(routeName)}
            />
        );
    return (
        <Card title="Get ready to audit">
            <Text
                style={textStyles.caption}
            >{`${doneCount} of ${steps.length} done`}</Text>
            <ProgressBar fraction={doneCount / steps.length} />
            <RowGroup>{steps.map(renderStep)}</RowGroup>
            <Button
                label={`Next: ${nextStep.title.toLowerCase()}`}
                onPress={() => navigation.navigate(nextStep.routeName)}
            />
        </Card>
    );
};

export default SetUpCard;
