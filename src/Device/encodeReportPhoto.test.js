import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { encodeReportPhoto } from "./encodeReportPhoto";

it.each([
    [1, 1024],
    [40, 632],
    [1000, 126],
])("scales each of %i photos to %i px", async (photoCount, maxEdgePx) => {
    const services = createFakeServices({});
    const resizeImage = jest.spyOn(services.imageResizer, "resizeImage");

    await encodeReportPhoto(
        services,
        services.files.addTemporaryFile("photo.jpg", "photo"),
        photoCount,
    );

    expect(resizeImage.mock.lastCall[0]).toMatchObject({ maxEdgePx });
});
