import Notice from "../../../Components/Notice";

const FlagNotices = ({ flags }) =>
    flags.map(({ icon, message }) => (
        <Notice key={message} tone="warning" icon={icon} message={message} />
    ));

export default FlagNotices;
