import { expect } from "./fixtures";

export const waitForEmail = async (listEmails, address) => {
    await expect.poll(() => listEmails(address)).toHaveLength(1);
    return (await listEmails(address))[0];
};
