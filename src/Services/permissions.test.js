import { Platform } from "react-native";
import {
    check,
    checkLocationAccuracy,
    checkNotifications,
    PERMISSIONS,
    request,
    requestLocationAccuracy,
    requestMultiple,
} from "react-native-permissions";
import { permissions } from "./permissions";

jest.mock("react-native-permissions", () =>
    require("react-native-permissions/mock"),
);

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

beforeEach(() => jest.resetAllMocks());

describe("permissions on Android", () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, "OS", "android");
    });

    it.each([
        ["granted", "granted", "granted"],
        ["denied", "granted", "approximate"],
        ["blocked", "granted", "approximate"],
        ["denied", "denied", "denied"],
        ["blocked", "blocked", "blocked"],
    ])("reads fine %s and coarse %s as %s", async (fine, coarse, expected) => {
        requestMultiple.mockResolvedValue({
            [ACCESS_FINE_LOCATION]: fine,
            [ACCESS_COARSE_LOCATION]: coarse,
        });

        expect(await permissions.request("location")).toBe(expected);
    });

    it.each(["camera", "gallery"])("grants %s without a prompt", async name => {
        expect(await permissions.request(name)).toBe("granted");
        expect(request).not.toHaveBeenCalled();
    });
});

describe("permissions on iOS", () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, "OS", "ios");
    });

    it.each([
        ["full", "granted"],
        ["reduced", "approximate"],
    ])("reads %s location accuracy as %s", async (accuracy, expected) => {
        check.mockResolvedValue("granted");
        checkLocationAccuracy.mockResolvedValue(accuracy);

        expect(await permissions.check("location")).toBe(expected);
    });

    it("does not query accuracy while location is blocked", async () => {
        check.mockResolvedValue("blocked");

        expect(await permissions.check("location")).toBe("blocked");
        expect(checkLocationAccuracy).not.toHaveBeenCalled();
    });

    it("requests full accuracy after location is granted", async () => {
        request.mockResolvedValue("granted");
        requestLocationAccuracy.mockResolvedValue("full");

        await permissions.request("location");

        expect(requestLocationAccuracy).toHaveBeenCalledWith({
            purposeKey: "CheckIn",
        });
    });

    it("resolves approximate when iOS declines the accuracy prompt", async () => {
        request.mockResolvedValue("granted");
        requestLocationAccuracy.mockRejectedValue(new Error("Prompt declined"));
        checkLocationAccuracy.mockResolvedValue("reduced");

        expect(await permissions.request("location")).toBe("approximate");
    });

    it("requests the camera permission", async () => {
        request.mockResolvedValue("blocked");

        expect(await permissions.request("camera")).toBe("blocked");
        expect(request).toHaveBeenCalledWith(PERMISSIONS.IOS.CAMERA);
    });
});

describe("permissions", () => {
    it.each([
        ["limited", "granted"],
        ["denied", "denied"],
    ])("reads the notification status %s as %s", async (status, expected) => {
        checkNotifications.mockResolvedValue({ status });

        expect(await permissions.check("notifications")).toBe(expected);
    });

    it("rejects an unknown permission name", async () => {
        await expect(permissions.check("contacts")).rejects.toThrow(
            '"contacts"',
        );
    });
});
