import fc from "fast-check";
import { checkInvariants } from "./invariants";
import { runSimulation } from "./runSimulation";
import { stepsArbitrary } from "./steps";

const { SIMULATION_FIRST_SEED, SIMULATION_SEED_COUNT } = process.env;
const SEEDS = Array.from(
    { length: Number(SIMULATION_SEED_COUNT ?? 20) },
    (_, index) => Number(SIMULATION_FIRST_SEED ?? 1) + index,
);

const eventCounts = new Map();

const simulateAndCheck = async steps => {
    const simulation = await runSimulation(steps);
    await checkInvariants(simulation).catch(error => {
        const eventLines = simulation.events.map(({ name, details }) =>
            [name, ...details].join(" "),
        );
        throw new Error([...eventLines, error.stack].join("\n"));
    });
    simulation.events.forEach(({ name }) =>
        eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1),
    );
};

// `Date` stays real, because the server's clock cannot be advanced with the timers.
beforeEach(() =>
    jest.useFakeTimers({
        doNotFake: ["Date", "nextTick", "queueMicrotask", "setImmediate"],
    }),
);

afterEach(() => jest.clearAllTimers());

afterAll(() => {
    if (SIMULATION_SEED_COUNT) {
        const lines = [...eventCounts].map(
            ([name, count]) => `${name}: ${count}\n`,
        );
        process.stdout.write(lines.sort().join(""));
    }
});

test.each(SEEDS)(
    "seed %i loses, duplicates and corrupts nothing",
    async seed => {
        // Shrinking would rerun the seed hundreds of times; the error lists its events instead.
        const { errorInstance } = await fc.check(
            fc.asyncProperty(stepsArbitrary, simulateAndCheck),
            {
                seed,
                numRuns: 1,
                unbiased: true,
                endOnFailure: true,
            },
        );

        expect(errorInstance).toBeNull();
    },
);
