import { createChangeSet } from "./scopes";

const pullChanges = ({ query, state: { database }, user }) => {
    const accessKey = [user.role, ...user.modules].join();
    const [cursorAccessKey, cursorRevision] = (query.get("since") ?? "").split(
        "@",
    );
    const startsFullPull = cursorAccessKey !== accessKey;
    const rows = database.listRows(startsFullPull ? 0 : Number(cursorRevision));
    const { records, removedIds } = createChangeSet(rows, user);
    return {
        records,
        removedIds: startsFullPull ? {} : removedIds,
        cursor: `${accessKey}@${database.getRevision()}`,
        hasMore: false,
        startsFullPull,
        serverTime: new Date().toISOString(),
    };
};

export const PULL_ROUTES = [
    { method: "GET", pattern: /^\/sync$/, handleRequest: pullChanges },
];
