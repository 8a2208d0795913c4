import { postCodeRequest, putPassword } from "../Api/auth";
import { useSession, useSessionController } from "./session";

// Passwords bypass the outbox, so that none is ever stored on the phone.

export const useRequestPasswordCode = () => {
    const { createAnonymousClient } = useSessionController();
    return email => postCodeRequest(createAnonymousClient(), { email });
};

export const useChangePassword = () => {
    const { client } = useSession();
    return passwords => putPassword(client, passwords);
};
