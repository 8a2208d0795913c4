import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { buildNotification } from "../../dev/testing/buildNotification";
import { createPollingPushService } from "./pollingPushService";

beforeEach(() => jest.useFakeTimers());

const advancePolls = pollCount =>
    jest.advanceTimersByTimeAsync(pollCount * 30_000);

const connectPushService = fetchNotifications => {
    const push = createPollingPushService(createFakeServices());
    const messages = [];
    push.onMessage(message => messages.push(message));
    return { messages, connection: push.connect({ fetchNotifications }) };
};

it("keeps its token across restarts", async () => {
    const services = createFakeServices();

    const firstToken = await createPollingPushService(services).register();
    const secondToken = await createPollingPushService(services).register();

    expect(firstToken).toEqual(expect.any(String));
    expect(secondToken).toBe(firstToken);
});

it("requests a denied permission only once across restarts", async () => {
    const services = createFakeServices();
    services.permissions.setStatus("notifications", "denied");

    await createPollingPushService(services).register();
    await createPollingPushService(services).register();

    expect(services.permissions.requestedNames).toEqual(["notifications"]);
});

it("emits each unread notification once, oldest first", async () => {
    const [newer, older] = [buildNotification(), buildNotification()];
    const items = [
        newer,
        buildNotification({ readAt: newer.createdAt }),
        older,
    ];
    const { messages } = connectPushService(async () => ({ items }));

    await advancePolls(2);

    expect(messages).toEqual([older, newer]);
});

it("keeps polling after a failed request", async () => {
    const items = [buildNotification()];
    const { messages } = connectPushService(
        jest
            .fn()
            .mockRejectedValueOnce(new Error("timeout"))
            .mockResolvedValue({ items }),
    );

    await advancePolls(2);

    expect(messages).toEqual(items);
});

it("has no further effect when closed during a poll", async () => {
    const fetchNotifications = jest.fn(
        () =>
            new Promise(resolve =>
                setTimeout(resolve, 1000, { items: [buildNotification()] }),
            ),
    );
    const { messages, connection } = connectPushService(fetchNotifications);
    await advancePolls(1);

    connection.close();
    await advancePolls(2);

    expect(fetchNotifications).toHaveBeenCalledTimes(1);
    expect(messages).toEqual([]);
});
