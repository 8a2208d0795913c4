import {
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from "react-native-keychain";
import { keychain } from "./keychain";

jest.mock("react-native-keychain", () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly" },
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
}));

describe("keychain", () => {
    it.each([
        [{ username: "token", password: "secret" }, "secret"],
        [false, null],
    ])("reads the credentials %j as %j", async (credentials, expected) => {
        getGenericPassword.mockResolvedValue(credentials);

        expect(await keychain.getSecret("token")).toBe(expected);
    });

    it("does not report a read failure as a missing secret", async () => {
        getGenericPassword.mockRejectedValue(new Error("Keystore is locked"));

        await expect(keychain.getSecret("token")).rejects.toThrow("locked");
    });

    it("stores a secret that cannot migrate to another device", async () => {
        await keychain.setSecret("token", "secret");

        expect(setGenericPassword).toHaveBeenCalledWith("token", "secret", {
            service: "token",
            accessible: "thisDeviceOnly",
        });
    });

    it("removes the secret of one key", async () => {
        await keychain.removeSecret("token");

        expect(resetGenericPassword).toHaveBeenCalledWith({ service: "token" });
    });
});
