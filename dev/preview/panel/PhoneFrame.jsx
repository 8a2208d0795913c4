import { useDeviceSettings } from "../deviceSettings";

const PhoneFrame = ({ ref, url }) => {
    const screenSize = useDeviceSettings(settings => settings.screen);
    const [width, height] = screenSize.split("x");
    return (
        <iframe
            ref={ref}
            className="phone-frame"
            title="Aislemark app"
            src={url}
            width={width}
            height={height}
        />
    );
};

export default PhoneFrame;
