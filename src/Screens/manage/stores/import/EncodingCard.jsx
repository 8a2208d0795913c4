import Card from "../../../../Components/Card";
import SelectField from "../../../../Components/forms/SelectField";
import Notice from "../../../../Components/Notice";
import {
    ASSUMED_ENCODING,
    ENCODING_OPTIONS,
} from "../../../../Domain/stores/importEncodings";
import { joinDetails } from "../../../../Domain/text";

/** Selects the encoding of a CSV file. `preview` is absent if the server could not decode the file. */
const EncodingCard = ({ preview, settings, onChange }) => (
    <Card>
        {!settings.encoding && preview?.encoding === ASSUMED_ENCODING && (
            <Notice
                tone="warning"
                title="Check the letters"
                message="This file doesn't say which alphabet it uses. If the text below looks wrong, choose another encoding."
            />
        )}
        <SelectField
            label="Text encoding"
            hint={preview && joinDetails(...preview.encodingSamples)}
            options={ENCODING_OPTIONS}
            value={settings.encoding ?? preview?.encoding}
            // The mapping is reset, because another encoding can yield other columns.
            onChange={encoding => onChange({ encoding })}
        />
    </Card>
);

export default EncodingCard;
