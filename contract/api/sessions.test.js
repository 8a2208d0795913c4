import { fetchProfile, postLogin, postLogout } from "../../src/Api/auth";
import { DEFAULT_MODULES } from "../../src/Domain/access";
import {
    BACKEND_NAMES,
    createScenario,
    sendItem,
} from "../support/contractScenario";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let scenario;
    let clients;

    beforeEach(async () => {
        scenario = await createScenario(backendName);
        ({ clients } = scenario);
    });

    const signIn = values => {
        const { email, password } = scenario.users.auditor;
        return postLogin(scenario.createClient(), {
            email,
            password,
            ...values,
        });
    };

    it("returns a token and the profile for valid credentials", async () => {
        expect(await signIn()).toMatchObject({
            token: expect.any(String),
            user: {
                id: scenario.users.auditor.id,
                modules: DEFAULT_MODULES.auditor,
            },
        });
    });

    it("ignores the case of the e-mail address", async () => {
        const { user } = await signIn({
            email: scenario.users.auditor.email.toUpperCase(),
        });

        expect(user.id).toBe(scenario.users.auditor.id);
    });

    it.each([{ password: "wrong-password" }, { email: "nobody@example.com" }])(
        "refuses the credentials %j",
        async values => {
            await expect(signIn(values)).rejects.toMatchObject({
                status: 401,
                code: "invalid_credentials",
            });
        },
    );

    it.each(Object.entries(DEFAULT_MODULES))(
        "returns the default modules of the role %s",
        async (role, modules) => {
            expect(await fetchProfile(clients[role])).toMatchObject({
                role,
                modules,
            });
        },
    );

    it("refuses a request without a token", async () => {
        await expect(
            fetchProfile(scenario.createClient()),
        ).rejects.toMatchObject({ status: 401, code: "unauthenticated" });
    });

    it("refuses a token after sign-out", async () => {
        await postLogout(clients.auditor);

        await expect(fetchProfile(clients.auditor)).rejects.toMatchObject({
            status: 401,
            code: "unauthenticated",
        });
    });

    it("keeps the user's other session after sign-out", async () => {
        const { token } = await signIn();

        await postLogout(clients.auditor);

        expect(await fetchProfile(scenario.createClient(token))).toMatchObject({
            role: "auditor",
        });
    });

    it("refuses the token of a deactivated user", async () => {
        await sendItem(
            clients.admin,
            "userActivation",
            "update",
            { active: false },
            scenario.users.auditor.id,
        );

        await expect(fetchProfile(clients.auditor)).rejects.toMatchObject({
            status: 401,
            code: "unauthenticated",
        });
    });
});
