// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import App from "./src/App";
import { createNativeServices } from "./src/Services/createNativeServices";

const services = createNativeServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
