import sharp from "sharp";

/** Resolves the bytes of a small JPEG that differ for each `description`. */
export const createJpeg = description =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: "gray" } })
        .withExif({ IFD0: { ImageDescription: description } })
        .jpeg()
        .toBuffer();
