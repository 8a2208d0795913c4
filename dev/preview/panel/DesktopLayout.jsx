import { useEffect, useRef } from "react";
import { useDeviceSettings } from "../deviceSettings";
import ControlPanel from "./ControlPanel";
import "./panel.css";
import PhoneFrame from "./PhoneFrame";

const createPhoneUrl = parameters =>
    `?${new URLSearchParams({ ...parameters, systemBars: true })}`;

const DesktopLayout = ({ launchParameters }) => {
    const iframeRef = useRef(null);
    const getPhoneWindow = () => iframeRef.current.contentWindow;

    // Whether there is a map token is fixed when the app starts.
    useEffect(
        () =>
            useDeviceSettings.subscribe((settings, previousSettings) => {
                if (settings.map !== previousSettings.map) {
                    getPhoneWindow().location.reload();
                }
            }),
        [],
    );

    return (
        <div className="desktop">
            <PhoneFrame
                ref={iframeRef}
                url={createPhoneUrl(launchParameters)}
            />
            <ControlPanel
                onSignIn={email =>
                    getPhoneWindow().location.replace(
                        createPhoneUrl({ signIn: email }),
                    )
                }
                onOpenUrl={url => getPhoneWindow().device.openUrl(url)}
                onRestart={() => getPhoneWindow().location.reload()}
            />
        </div>
    );
};

export default DesktopLayout;
