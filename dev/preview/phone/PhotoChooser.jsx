import { useState } from "react";
import { toggleValue } from "../../../src/Domain/arrays";
import brokenLightUrl from "../../seed/photos/broken-light.jpg";
import checkoutUrl from "../../seed/photos/checkout.jpg";
import chillerUrl from "../../seed/photos/chiller.jpg";
import fireExitUrl from "../../seed/photos/fire-exit.jpg";
import leakUrl from "../../seed/photos/leak.jpg";
import shelvesUrl from "../../seed/photos/shelves.jpg";
import signUrl from "../../seed/photos/sign.jpg";
import storefrontUrl from "../../seed/photos/storefront.jpg";
import { readBlob } from "../services/previewFiles";

const SAMPLE_PHOTOS = [
    { label: "Shelves", url: shelvesUrl },
    { label: "Chiller", url: chillerUrl },
    { label: "Fire exit", url: fireExitUrl },
    { label: "Checkout", url: checkoutUrl },
    { label: "Storefront", url: storefrontUrl },
    { label: "Leak", url: leakUrl },
    { label: "Broken light", url: brokenLightUrl },
    { label: "Sign", url: signUrl },
];

/** Passes up to `limit` blobs to `onClose`, as soon as `limit` is reached or Done is pressed. */
const PhotoChooser = ({ limit, onClose }) => {
    const [selectedUrls, setSelectedUrls] = useState([]);

    const submitUrls = async urls =>
        onClose(await Promise.all(urls.map(readBlob)));

    const togglePhoto = url => {
        const urls = toggleValue(selectedUrls, url);
        setSelectedUrls(urls);
        if (urls.length === limit) {
            submitUrls(urls);
        }
    };

    return (
        <>
            <p className="hint">
                {limit === 1
                    ? "Choose a sample photo or a file."
                    : `Choose up to ${limit} sample photos or files.`}
            </p>
            <div className="sample-photos">
                {SAMPLE_PHOTOS.map(({ label, url }) => (
                    <button
                        key={url}
                        aria-pressed={selectedUrls.includes(url)}
                        onClick={() => togglePhoto(url)}
                    >
                        <img src={url} alt="" />
                        {label}
                    </button>
                ))}
                <label className="button">
                    <input
                        className="overlay-input"
                        type="file"
                        accept="image/*"
                        multiple={limit > 1}
                        onChange={event =>
                            onClose([...event.target.files].slice(0, limit))
                        }
                    />
                    Choose a file
                </label>
            </div>
            <footer>
                <button className="button" onClick={() => onClose()}>
                    Cancel
                </button>
                {limit > 1 && (
                    <button
                        className="button filled"
                        disabled={selectedUrls.length === 0}
                        onClick={() => submitUrls(selectedUrls)}
                    >
                        Done
                    </button>
                )}
            </footer>
        </>
    );
};

export default PhotoChooser;
