import { Children, Fragment } from "react";
import Divider from "./Divider";

/** Puts a divider between the rows of a card. */
const RowGroup = ({ children }) =>
    Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
        </Fragment>
    ));

export default RowGroup;
