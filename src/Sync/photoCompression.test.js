import path from "node:path";
import sharp from "sharp";
import { createSharpImageResizer } from "../../dev/fakes/sharpImageResizer";
import { createTestPhone, signInAndSync } from "../../dev/testing/testPhone";
import { compressPhoto } from "../Device/compressPhoto";

const SHELVES_PATH = path.join(__dirname, "../../dev/seed/photos/shelves.jpg");

/** Tiles a store scene over 12 megapixels, so that fine detail remains after resizing. */
const createDetailedJpeg = async () => {
    const tile = await sharp(SHELVES_PATH).resize(500).toBuffer();
    return sharp({
        create: { width: 4000, height: 3000, channels: 3, background: "white" },
    })
        .composite([{ input: tile, tile: true }])
        .jpeg({ quality: 95 })
        .toBuffer();
};

it("acceptance check 11: stores a 12 MP photo within 1600 px and 500 KB", async () => {
    const phone = createTestPhone();
    const { files } = phone.services;
    const imageResizer = createSharpImageResizer({ files });
    const { session } = await signInAndSync(phone);
    const uri = files.addTemporaryFile(
        "camera.jpg",
        await createDetailedJpeg(),
    );
    const firstEncoding = await imageResizer.resizeImage({
        uri,
        maxEdgePx: 1600,
        quality: 70,
    });
    expect(firstEncoding.bytes).toBeGreaterThan(500_000);

    const image = await compressPhoto({ files, imageResizer }, uri);
    await session.localPhotos.addPhoto(image, "camera", {
        collection: "audits",
        id: "audit",
    });

    const storedFile = files.readBytes(
        await files.getFileUri(files.listPaths()[0]),
    );
    expect(storedFile.length).toBeLessThanOrEqual(500_000);
    expect(await sharp(storedFile).metadata()).toMatchObject({
        format: "jpeg",
        width: 1600,
        height: 1200,
    });
});
