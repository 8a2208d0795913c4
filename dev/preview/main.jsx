import { createRoot } from "react-dom/client";
import { palette } from "../../src/Config/theme";
import "./base.css";
import DesktopLayout from "./panel/DesktopLayout";

Object.entries(palette).forEach(([name, color]) =>
    document.documentElement.style.setProperty(`--${name}`, color),
);

// Launch parameters apply once, so that a reload is a plain restart.
const { pathname, search } = window.location;
const launchParameters = Object.fromEntries(new URLSearchParams(search));
const persistentQuery = launchParameters.systemBars ? "?systemBars=true" : "";
window.history.replaceState(null, "", pathname + persistentQuery);

// DesktopLayout loads this page again in a phone-sized iframe, so the app measures a phone's window.
const isWideWindow = window.matchMedia("(min-width: 800px)").matches;

const root = createRoot(document.getElementById("root"));
if (isWideWindow) {
    root.render(<DesktopLayout launchParameters={launchParameters} />);
} else {
    // A dynamic import lets the control panel render without loading the app's modules.
    import("./phone/createPhone")
        .then(({ createPhone }) => createPhone(launchParameters))
        .then(phone => root.render(phone));
}
