import ChipGroup from "../../../../Components/ChipGroup";
import FieldFrame from "../../../../Components/forms/FieldFrame";
import OptionRow from "../../../../Components/forms/OptionRow";
import { MAX_ATTACHED_PHOTO_COUNT } from "../../../../Config/limits";
import { MAX_WEIGHT, MIN_WEIGHT } from "../../../../Domain/templates/rules";
import StepperField from "./StepperField";

const SEVERITY_OPTIONS = [
    { value: "minor", label: "Minor finding" },
    { value: "major", label: "Major finding" },
];

/** A field whose value is `{ severity, weight, photoRequired, maxPhotos }`. */
const QuestionSettingsField = ({ value, onChange }) => {
    const updateSettings = changes => onChange({ ...value, ...changes });
    const togglePhotoRequired = () =>
        updateSettings(
            value.photoRequired
                ? { photoRequired: false }
                : {
                      photoRequired: true,
                      maxPhotos: Math.max(value.maxPhotos, 1),
                  },
        );
    return (
        <>
            <FieldFrame label="Severity of a “No”">
                <ChipGroup
                    label="Severity"
                    options={SEVERITY_OPTIONS}
                    value={value.severity}
                    onChange={severity => updateSettings({ severity })}
                />
            </FieldFrame>
            <StepperField
                label="Weight"
                description="How much it counts"
                value={value.weight}
                min={MIN_WEIGHT}
                max={MAX_WEIGHT}
                onChange={weight => updateSettings({ weight })}
            />
            <StepperField
                label="Photo limit"
                description="Most photos per answer"
                value={value.maxPhotos}
                min={value.photoRequired ? 1 : 0}
                max={MAX_ATTACHED_PHOTO_COUNT}
                onChange={maxPhotos => updateSettings({ maxPhotos })}
            />
            <OptionRow
                role="switch"
                label="Photo required"
                isChecked={value.photoRequired}
                onPress={togglePhotoRequired}
            />
        </>
    );
};

export default QuestionSettingsField;
