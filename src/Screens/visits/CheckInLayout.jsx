import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import ScreenScroll from "../../Components/ScreenScroll";

/** The frame of every Check-in state. `footerProps` are those of `ScreenFooter`. */
const CheckInLayout = ({ visit, children, ...footerProps }) => (
    <Screen
        title="Check in"
        subtitle={visit.store.name}
        footer={footerProps.primary && <ScreenFooter {...footerProps} />}
    >
        <ScreenScroll>{children}</ScreenScroll>
    </Screen>
);

export default CheckInLayout;
