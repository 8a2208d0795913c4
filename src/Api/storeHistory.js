/** @returns {Promise<import("./schema").components["schemas"]["StoreHistory"][]>} */
export const fetchStoreHistories = async (client, storeIds) => {
    const { items } = await client.sendRequest("POST", "/store-history", {
        body: { storeIds },
        expectedKey: "items",
    });
    return items;
};
