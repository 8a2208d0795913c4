import { useState } from "react";
import SearchField from "../../Components/forms/SearchField";
import IconButton from "../../Components/IconButton";
import { MAX_NAME_LENGTH } from "../../Config/limits";

/** Returns the search `text`, `clearText`, and the header's `button` and the `field` that it opens. */
export const useTicketSearch = () => {
    const [isOpen, setIsOpen] = useState(false);
    const [text, setText] = useState("");
    const toggleField = () => {
        setText("");
        setIsOpen(!isOpen);
    };
    return {
        text,
        clearText: () => setText(""),
        button: (
            <IconButton
                icon={isOpen ? "close" : "magnify"}
                label={isOpen ? "Close search" : "Search"}
                onPress={toggleField}
            />
        ),
        field: isOpen && (
            <SearchField
                label="Search tickets"
                placeholder="Number, store or description"
                value={text}
                onChange={setText}
                maxLength={MAX_NAME_LENGTH}
                autoFocus
            />
        ),
    };
};
