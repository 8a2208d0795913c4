import { StyleSheet, View } from "react-native";
import Chip from "../../../Components/Chip";
import TextField from "../../../Components/forms/TextField";
import Row from "../../../Components/Row";
import { useSearchResults } from "../../../Components/useSearchResults";

const MAX_SUGGESTION_COUNT = 6;

/** A text field that suggests the matching `regions`. */
const RegionField = ({ regions, ...textFieldProps }) => {
    const { value, onChange } = textFieldProps;
    const suggestions = useSearchResults(regions, String, value)
        .filter(region => region !== value)
        .slice(0, MAX_SUGGESTION_COUNT);
    return (
        <View>
            <TextField {...textFieldProps} />
            <Row style={styles.suggestions}>
                {suggestions.map(region => (
                    <Chip
                        key={region}
                        label={region}
                        aria-label={`Use region ${region}`}
                        onPress={() => onChange(region)}
                    />
                ))}
            </Row>
        </View>
    );
};

// A chip's touch target already separates the lines.
const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });

export default RegionField;
