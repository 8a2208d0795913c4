import { execFileSync } from "node:child_process";
import { findPython, SERVER_DIRECTORY } from "../../scripts/environment";
import { ApiClient } from "./ApiClient";

/** Runs `flask` with `args` on the test server's database, and answers its prompts in order. */
export const runFlaskCommand = async (request, args, promptAnswers) => {
    const { name } = await new ApiClient(request).get("/fixtures/database");
    const databaseUrl = new URL(process.env.DATABASE_URL || "postgresql:///");
    databaseUrl.pathname = name;
    execFileSync(findPython(), ["-m", "flask", "--app", "dev.app", ...args], {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl.href, REDIS_URL: "" },
        input: `${promptAnswers.join("\n")}\n`,
        stdio: "pipe",
        // Without a controlling terminal, the password prompt reads stdin too.
        detached: true,
    });
};
