import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { format } from "date-fns";
import { useEffect, useState } from "react";
import { palette } from "../../../src/Config/theme";
import { useDeviceSettings } from "../deviceSettings";

const CLOCK_INTERVAL_MS = 10_000;

const NETWORK_ICONS = {
    online: "signal-cellular-3",
    slow: "signal-cellular-1",
    offline: "airplane",
    refusing: "signal-cellular-3",
};

const SystemBars = () => {
    const network = useDeviceSettings(settings => settings.network);
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    return (
        <div className="system-bars" aria-hidden>
            <div className="status-bar">
                <time>{format(now, "HH:mm")}</time>
                {[NETWORK_ICONS[network], "battery-80"].map(name => (
                    <MaterialDesignIcons
                        key={name}
                        name={name}
                        size={16}
                        color={palette.inverseText}
                    />
                ))}
            </div>
            <div className="home-bar" />
        </div>
    );
};

export default SystemBars;
