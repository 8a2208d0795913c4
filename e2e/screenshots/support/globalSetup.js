import path from "node:path";
import { startServers } from "../../support/globalSetup";
import { FONT_SCALE } from "./options";

const SCALED_TEXT_CONFIG = {
    define: { "import.meta.env.FONT_SCALE": FONT_SCALE },
    resolve: {
        alias: {
            "react-native": path.join(__dirname, "scaledReactNative.jsx"),
        },
    },
};

export default () => startServers(FONT_SCALE === 1 ? {} : SCALED_TEXT_CONFIG);
