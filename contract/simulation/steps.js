import fc from "fast-check";
import { SECOND_MS } from "../../src/Config/durations";
import { NETWORK_FAULT_NAMES } from "./network";

const MIN_STEP_COUNT = 8;
const MAX_STEP_COUNT = 26;

const networkFaultName = fc.oneof(
    { arbitrary: fc.constant("none"), weight: 4 },
    { arbitrary: fc.constantFrom(...NETWORK_FAULT_NAMES), weight: 1 },
);

const storageFault = fc.oneof(
    { arbitrary: fc.constant(null), weight: 3 },
    {
        arbitrary: fc.record({
            name: fc.constantFrom(
                "writeFailure",
                "killBeforeWrite",
                "killAfterWrite",
            ),
            writeIndex: fc.oneof(fc.nat(2), fc.nat(12)),
        }),
        weight: 1,
    },
);

// One request is handled per fault name, so an empty list is a period offline.
const faults = fc.record({
    storageFault,
    networkFaultNames: fc.array(networkFaultName, { maxLength: 8 }),
});

/** In each step time passes, one phone syncs, and one user acts. Indexes wrap around. */
export const stepsArbitrary = fc.array(
    fc.record({
        elapsedMs: fc.constantFrom(
            0,
            0,
            2 * SECOND_MS,
            8 * SECOND_MS,
            32 * SECOND_MS,
        ),
        signalledPhoneIndex: fc.nat(),
        signalFaults: faults,
        actionIndex: fc.nat(),
        targetIndex: fc.nat(),
        variantIndex: fc.nat(),
        actionFaults: faults,
    }),
    { minLength: MIN_STEP_COUNT, maxLength: MAX_STEP_COUNT, size: "max" },
);
