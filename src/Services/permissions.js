import { Platform } from "react-native";
import {
    check,
    checkLocationAccuracy,
    checkMultiple,
    checkNotifications,
    openSettings,
    PERMISSIONS,
    request,
    requestLocationAccuracy,
    requestMultiple,
    requestNotifications,
} from "react-native-permissions";

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { CAMERA, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

// Android 12+ ignores a request for fine location that omits coarse location.
const ANDROID_LOCATION = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const ACCURACY_PURPOSE_KEY = "CheckIn";

const CHECK_METHODS = {
    getStatus: check,
    getStatuses: checkMultiple,
    getAccuracy: checkLocationAccuracy,
    getNotifications: checkNotifications,
};

const REQUEST_METHODS = {
    getStatus: request,
    getStatuses: requestMultiple,
    // The request rejects when iOS declines to show its prompt.
    getAccuracy: () =>
        requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY }).catch(
            () => checkLocationAccuracy(),
        ),
    getNotifications: () => requestNotifications(["alert"]),
};

const getAndroidLocationStatus = async ({ getStatuses }) => {
    const statuses = await getStatuses(ANDROID_LOCATION);
    const fineStatus = statuses[ACCESS_FINE_LOCATION];
    const isCoarseOnly =
        fineStatus !== "granted" &&
        statuses[ACCESS_COARSE_LOCATION] === "granted";
    return isCoarseOnly ? "approximate" : fineStatus;
};

const getIosLocationStatus = async ({ getStatus, getAccuracy }) => {
    const status = await getStatus(LOCATION_WHEN_IN_USE);
    // The accuracy methods reject until location is granted.
    if (status !== "granted") {
        return status;
    }
    return (await getAccuracy()) === "full" ? "granted" : "approximate";
};

const getPermissionStatus = async (name, methods) => {
    const isIos = Platform.OS === "ios";
    switch (name) {
        case "location":
            return isIos
                ? getIosLocationStatus(methods)
                : getAndroidLocationStatus(methods);
        case "camera":
            // Android delegates to the camera app, which needs no permission of ours.
            return isIos ? methods.getStatus(CAMERA) : "granted";
        case "gallery":
            // Both system photo pickers run out of process and need no permission.
            return "granted";
        case "notifications": {
            const { status } = await methods.getNotifications();
            return status === "limited" ? "granted" : status;
        }
        default:
            throw new Error(`Unknown permission name "${name}".`);
    }
};

export const permissions = {
    check: name => getPermissionStatus(name, CHECK_METHODS),
    request: name => getPermissionStatus(name, REQUEST_METHODS),
    openSettings: () => openSettings("application"),
};
