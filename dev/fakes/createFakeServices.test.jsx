import { fireEvent, render, screen } from "@testing-library/react-native";
import { createFakeServices } from "./createFakeServices";
import { createSharpImageResizer } from "./sharpImageResizer";

const SERVER_URL = "https://aislemark.test";

describe("fetch", () => {
    it("rejects with a TypeError while the network is disconnected", async () => {
        const serverFetch = jest.fn();
        const { fetch, network } = createFakeServices({ fetch: serverFetch });

        network.setConnected(false);

        await expect(fetch(new Request(SERVER_URL))).rejects.toThrow(TypeError);
        expect(serverFetch).not.toHaveBeenCalled();
    });
});

describe("files", () => {
    it("creates an upload part that survives multipart encoding", async () => {
        const { files } = createFakeServices();
        const uri = files.addTemporaryFile("stores.csv", "code,name");
        const body = new FormData();

        body.append(
            "file",
            await files.createUploadPart({
                uri,
                name: "stores.csv",
                type: "text/csv",
            }),
        );
        const form = await new Request(SERVER_URL, {
            method: "POST",
            body,
        }).formData();

        expect(await form.get("file").text()).toBe("code,name");
    });

    it("keeps paths and invalidates URIs when the documents directory moves", async () => {
        const { files } = createFakeServices();
        await files.importFile(
            files.addTemporaryFile("a.jpg", "content"),
            "photos/a.jpg",
        );
        const previousUri = await files.getFileUri("photos/a.jpg");

        files.moveDocumentsDirectory();

        await expect(files.readBase64(previousUri)).rejects.toThrow("ENOENT");
        expect(await files.hasFile("photos/a.jpg")).toBe(true);
    });
});

describe("imagePicker", () => {
    it("returns a JPEG that a real decoder accepts", async () => {
        const { files, imagePicker } = createFakeServices();
        const [{ uri }] = await imagePicker.takePhoto();

        const image = await createSharpImageResizer({ files }).resizeImage({
            uri,
            maxEdgePx: 4,
            quality: 70,
        });

        expect(image).toMatchObject({ width: 4, height: 3 });
    });
});

describe("StoreMap", () => {
    const pins = [
        {
            id: "a",
            lat: 9.9,
            lng: 78.1,
            label: "1",
            title: "Old Town",
            color: "blue",
        },
    ];

    it("reports the ID of a pressed pin", () => {
        const { StoreMap } = createFakeServices();
        const onPinPress = jest.fn();
        render(<StoreMap pins={pins} onPinPress={onPinPress} />);

        fireEvent.press(screen.getByRole("button", { name: "Old Town" }));

        expect(onPinPress).toHaveBeenCalledWith("a");
    });

    it("reports a load failure", () => {
        const { StoreMap } = createFakeServices();
        const onLoadError = jest.fn();
        StoreMap.setLoadFailure(true);

        render(<StoreMap pins={pins} onLoadError={onLoadError} />);

        expect(onLoadError).toHaveBeenCalledTimes(1);
    });
});

describe("DatePicker", () => {
    const value = new Date(2027, 0, 8, 14, 30);

    it("selects a day of another month and keeps the time of day", () => {
        const { DatePicker } = createFakeServices();
        const onSelect = jest.fn();
        render(<DatePicker value={value} onSelect={onSelect} />);

        fireEvent.press(screen.getByRole("button", { name: "Next month" }));
        fireEvent.press(
            screen.getByRole("button", { name: "3 February 2027" }),
        );

        expect(onSelect).toHaveBeenCalledWith(new Date(2027, 1, 3, 14, 30));
    });

    it("disables the days before minimumDate", () => {
        const { DatePicker } = createFakeServices();

        render(<DatePicker value={value} minimumDate={value} />);

        expect(
            screen.getByRole("button", { name: "7 January 2027" }),
        ).toBeDisabled();
        expect(
            screen.getByRole("button", { name: "8 January 2027" }),
        ).toBeEnabled();
    });
});
