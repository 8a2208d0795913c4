// Prepares the development database, then runs every development process until Ctrl-C.
const { spawnSync } = require("node:child_process");
const { setTimeout: sleep } = require("node:timers/promises");
const concurrently = require("concurrently");
const { password, users } = require("../dev/seed/users.json");
const {
    findPython,
    loadEnvFile,
    PrerequisiteError,
    ROOT_DIRECTORY,
    SERVER_DIRECTORY,
} = require("./environment");
const { readFreePort } = require("./ports");

const POLL_INTERVAL_MS = 250;

const readPorts = async () => ({
    api: await readFreePort("API_PORT", 8000),
    preview: await readFreePort("PREVIEW_PORT", 5173),
    metro:
        process.env.METRO_PORT === "off"
            ? null
            : await readFreePort("METRO_PORT", 8081),
});

const listCommands = (python, ports) => {
    const createPythonCommand = (name, args) => ({
        name,
        command: `"${python}" -u -m ${args}`,
        cwd: SERVER_DIRECTORY,
    });
    const apiHost = process.env.API_HOST || "127.0.0.1";
    const commands = [
        createPythonCommand(
            "api",
            `flask --app dev.app run --reload --host ${apiHost} --port ${ports.api}`,
        ),
        {
            name: "preview",
            command: "vite dev/preview --logLevel warn",
            env: { API_PORT: ports.api, PREVIEW_PORT: ports.preview },
        },
    ];
    if (ports.metro) {
        commands.push({
            name: "metro",
            command: `react-native start --no-interactive --port ${ports.metro}`,
        });
    }
    if (process.env.REDIS_URL) {
        commands.push(
            createPythonCommand(
                "worker",
                "celery --quiet --app dev.worker worker --pool solo",
            ),
            createPythonCommand(
                "beat",
                "celery --quiet --app dev.worker beat --schedule instance/beat-schedule",
            ),
        );
    }
    return commands;
};

const waitForUrl = async url => {
    const isResponding = () =>
        fetch(url).then(
            response => response.ok,
            () => false,
        );
    while (!(await isResponding())) {
        await sleep(POLL_INTERVAL_MS);
    }
};

const printSummaryWhenReady = async ports => {
    const endpoints = [
        { label: "Preview", port: ports.preview, healthPath: "/" },
        { label: "API", port: ports.api, healthPath: "/health" },
        { label: "Metro", port: ports.metro, healthPath: "/status" },
    ]
        .filter(({ port }) => port)
        .map(endpoint => ({
            ...endpoint,
            url: `http://127.0.0.1:${endpoint.port}`,
        }));
    await Promise.all(
        endpoints.map(({ url, healthPath }) => waitForUrl(url + healthPath)),
    );

    const formatRow = (label, value) => `  ${label.padEnd(10)}${value}`;
    const logins = users.filter(
        user => user === users.find(({ role }) => role === user.role),
    );
    const lines = [
        "\nAislemark is running. Ctrl-C stops it.",
        ...endpoints.map(({ label, url }) => formatRow(label, url)),
        `\nTest logins, all with the password ${password}`,
        ...logins.map(({ role, email }) =>
            formatRow(role === "qc" ? "reviewer" : role, email),
        ),
    ];
    console.log(`${lines.join("\n")}\n`);
};

/** Resolves the exit code. */
const runDevelopmentProcesses = async () => {
    loadEnvFile();
    const python = findPython();
    const ports = await readPorts();
    console.log("Preparing the database. The first run also seeds it.");
    const { status } = spawnSync(python, ["-m", "dev", "prepare-database"], {
        cwd: SERVER_DIRECTORY,
        stdio: "inherit",
    });
    if (status !== 0) {
        return 1;
    }

    const { result } = concurrently(listCommands(python, ports), {
        cwd: ROOT_DIRECTORY,
        killOthersOn: ["failure", "success"],
        prefixColors: ["auto"],
    });
    printSummaryWhenReady(ports);
    return result.then(
        () => 0,
        () => 1,
    );
};

runDevelopmentProcesses().then(process.exit, error => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
});
