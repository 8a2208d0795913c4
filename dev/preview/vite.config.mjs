import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

// Libraries ship `.web.js` files; the app has none.
const extensions = [".web.js", ".mjs", ".js", ".jsx", ".json"];

export default defineConfig(({ mode }) => ({
    base: "/preview/",
    publicDir: "../../assets/images",
    plugins: [react()],
    define: { __DEV__: mode === "development", global: "globalThis" },
    resolve: { alias: { "react-native": "react-native-web" }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    build: {
        outDir: "../../build/preview",
        emptyOutDir: true,
        chunkSizeWarningLimit: 4000,
    },
    clearScreen: false,
    server: {
        host: "127.0.0.1",
        port: Number(process.env.PREVIEW_PORT),
        strictPort: true,
        proxy: {
            // Every path except "/" and `base` is the API's. One origin needs no CORS headers.
            "^/(?!preview\\b|\\?|$)": {
                target: `http://127.0.0.1:${process.env.API_PORT}`,
                ws: true,
            },
        },
    },
}));
