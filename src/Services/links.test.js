import { Linking } from "react-native";
import { links } from "./links";

const url = "aislemark://tickets/1";

describe("links", () => {
    it("resolves the URL that started the app", async () => {
        Linking.getInitialURL.mockResolvedValueOnce(url);

        expect(await links.getInitialUrl()).toBe(url);
    });

    it("passes the URL of an event to the listener", () => {
        const listener = jest.fn();
        links.subscribe(listener);
        const [, emitEvent] = Linking.addEventListener.mock.lastCall;

        emitEvent({ url });

        expect(listener).toHaveBeenCalledWith(url);
    });
});
