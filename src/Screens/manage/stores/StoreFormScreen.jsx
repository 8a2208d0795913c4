import { useMemo } from "react";
import { useForm } from "react-hook-form";
import Button from "../../../Components/Button";
import Notice from "../../../Components/Notice";
import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import ScreenScroll from "../../../Components/ScreenScroll";
import { formatCoordinates } from "../../../Domain/stores/coordinates";
import { listRegions } from "../../../Domain/stores/regions";
import {
    createFormValues,
    createStorePayload,
    describeStoreValues,
} from "../../../Domain/stores/storeForm";
import { useStores } from "../../../Queries/stores";
import RecordEditor from "../common/RecordEditor";
import RefusedEditNotice from "../common/RefusedEditNotice";
import FailedCheckInsCard from "./FailedCheckInsCard";
import StoreDetailsFields from "./StoreDetailsFields";
import StoreLocationFields from "./StoreLocationFields";
import { useSaveStore } from "./useSaveStore";

const StoreForm = ({ edit }) => {
    const form = useForm({
        defaultValues: createFormValues(edit.values),
        mode: "onTouched",
    });
    const saveStore = useSaveStore(edit, form.formState.isDirty);
    const { data: stores } = useStores();
    const otherStores = useMemo(
        () => (stores ?? []).filter(store => store.id !== edit.id),
        [stores, edit.id],
    );
    const regions = useMemo(() => listRegions(otherStores), [otherStores]);
    const savedStore = edit.isNew ? null : edit.record;

    const createSubmitHandler = overrides =>
        form.handleSubmit(values =>
            saveStore({ ...createStorePayload(values, regions), ...overrides }),
        );
    const movePin = point =>
        form.setValue("coordinates", formatCoordinates(point), {
            shouldDirty: true,
            shouldValidate: true,
        });

    return (
        <Screen
            title={savedStore ? "Edit store" : "New store"}
            subtitle={savedStore?.name}
            footer={
                <ScreenFooter
                    primary={{
                        label: "Save store",
                        onPress: createSubmitHandler(),
                    }}
                />
            }
        >
            <ScreenScroll>
                <RefusedEditNotice
                    edit={edit}
                    describeValues={describeStoreValues}
                />
                {savedStore?.active === false && (
                    <Notice
                        tone="warning"
                        icon="store-off-outline"
                        title="This store is inactive"
                        message="It can't be added to new plans."
                        action={{
                            label: "Restore store",
                            onPress: createSubmitHandler({ active: true }),
                        }}
                    />
                )}
                {savedStore && (
                    <FailedCheckInsCard
                        store={savedStore}
                        control={form.control}
                        onMovePin={movePin}
                    />
                )}
                <StoreDetailsFields
                    form={form}
                    otherStores={otherStores}
                    regions={regions}
                />
                <StoreLocationFields
                    control={form.control}
                    onMovePin={movePin}
                />
                {savedStore?.active && (
                    <Button
                        variant="dangerOutline"
                        icon="store-off-outline"
                        label="Deactivate store"
                        onPress={createSubmitHandler({ active: false })}
                    />
                )}
            </ScreenScroll>
        </Screen>
    );
};

const StoreFormScreen = ({ route }) => (
    <RecordEditor
        title="Store"
        entity="store"
        collection="stores"
        recordId={route.params?.storeId}
    >
        {edit => <StoreForm edit={edit} />}
    </RecordEditor>
);

export default StoreFormScreen;
