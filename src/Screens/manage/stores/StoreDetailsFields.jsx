import Card from "../../../Components/Card";
import ControlledField from "../../../Components/forms/ControlledField";
import TextField from "../../../Components/forms/TextField";
import {
    validateAddress,
    validateRegion,
    validateStoreCode,
    validateStoreName,
} from "../../../Domain/stores/storeForm";
import RegionField from "./RegionField";

const StoreDetailsFields = ({
    form: { control, setFocus },
    otherStores,
    regions,
}) => {
    const getNextKeyProps = nextName => ({
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => setFocus(nextName),
    });
    return (
        <Card title="Details">
            <ControlledField
                component={TextField}
                control={control}
                name="name"
                label="Name"
                autoCapitalize="words"
                validate={validateStoreName}
                {...getNextKeyProps("code")}
            />
            <ControlledField
                component={TextField}
                control={control}
                name="code"
                label="Store code"
                autoCapitalize="characters"
                autoCorrect={false}
                validate={code => validateStoreCode(code, otherStores)}
                {...getNextKeyProps("addressText")}
            />
            <ControlledField
                component={TextField}
                control={control}
                name="addressText"
                label="Address (optional)"
                autoCapitalize="words"
                multiline
                validate={validateAddress}
                {...getNextKeyProps("region")}
            />
            <ControlledField
                component={RegionField}
                control={control}
                name="region"
                label="Region (optional)"
                autoCapitalize="words"
                regions={regions}
                validate={validateRegion}
                {...getNextKeyProps("coordinates")}
            />
        </Card>
    );
};

export default StoreDetailsFields;
