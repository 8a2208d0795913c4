import ListRow from "../ListRow";
import BottomSheet from "./BottomSheet";
import { useShowError } from "./SnackbarProvider";

/** A menu of `actions`, each `{ icon, label, description?, tone?, onPress }`. */
const ActionSheet = ({ title, actions, onClose }) => {
    const showError = useShowError();
    const runAction = async action => {
        onClose();
        try {
            await action.onPress();
        } catch (error) {
            showError(error);
        }
    };
    return (
        <BottomSheet title={title} onClose={onClose}>
            {actions.map(action => (
                <ListRow
                    key={action.label}
                    icon={action.icon}
                    tone={action.tone}
                    title={action.label}
                    subtitle={action.description}
                    trailing={null}
                    onPress={() => runAction(action)}
                />
            ))}
        </BottomSheet>
    );
};

export default ActionSheet;
