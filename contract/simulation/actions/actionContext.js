import { DEFAULT_MODULES } from "../../../src/Domain/access";
import { sortBy } from "../../../src/Domain/arrays";
import { createJpeg } from "../../support/createJpeg";

const VIEW_COLLECTIONS = [
    "audits",
    "beatPlans",
    "checkIns",
    "drafts",
    "outbox",
    "photos",
    "stores",
    "templates",
    "tickets",
    "userAccounts",
    "users",
    "visits",
];

export const pickItem = (items, index) => items[index % items.length];

/** Resolves what the user of `phone` sees and can do, or null before their first pull. */
export const createActionContext = async (simulation, phone, variantIndex) => {
    const session = phone.getSession();
    const view = await session.recordView.openView(VIEW_COLLECTIONS);
    const user = view.getRecord("users", phone.user.id);
    if (!user) {
        return null;
    }
    const ledger = simulation.ledgersByPhone.get(phone);
    const createUniqueText = () =>
        `Unique text ${simulation.takeSerialNumber()}`;

    const addPhoto = async owner => {
        const content = await createJpeg(createUniqueText());
        const uri = phone.files.addTemporaryFile("photo.jpg", content);
        const id = await session.localPhotos.addPhoto(
            { uri, width: 8, height: 8, bytes: content.length },
            "camera",
            owner,
        );
        simulation.photoContentsById.set(id, content);
        return id;
    };

    return {
        session,
        view,
        ledger,
        user: { ...user, modules: DEFAULT_MODULES[user.role] },
        // IDs are random, so an order that depended on them would not be reproducible.
        listRecords: collection =>
            sortBy(view.getRecords(collection), ({ id }) =>
                simulation.getRecordIndex(id),
            ),
        pickVariant: variants => pickItem(variants, variantIndex),
        createUniqueText,
        createUniqueTime: () =>
            new Date(
                simulation.startTime + simulation.takeSerialNumber(),
            ).toISOString(),
        /** Resolves the IDs of zero or one new photos. */
        addPhotos: async owner =>
            variantIndex % 7 < 3 ? [await addPhoto(owner)] : [],
        enqueueItem: input =>
            ledger.recordSave(input, () => session.outbox.enqueueItem(input)),
    };
};
