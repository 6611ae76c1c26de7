import fc from 'fast-check';

function weightOperation<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record(fields).map((values) => ({ ...values, type })) };
}

const operationArbitrary = fc.oneof(
  weightOperation('start', 8, {}),
  weightOperation('emit', 10, { durationSec: fc.integer({ min: 1, max: 25 }) }),
  weightOperation('emit', 1, { durationSec: fc.integer({ min: 400, max: 950 }) }),
  weightOperation('save', 7, { lengthSec: fc.constantFrom(15, 30, 900) }),
  weightOperation('stop', 1, {}),
  weightOperation('discard', 1, {}),
  weightOperation('marker', 1, {}),
  weightOperation('interrupt', 1, {}),
  weightOperation('switchMode', 1, { mode: fc.constantFrom('audio', 'video') }),
  weightOperation('setAppState', 1, { appState: fc.constantFrom('active', 'background') }),
  weightOperation('setFreeBytes', 2, { freeBytes: fc.constantFrom(0, 300, 40e6, 1e10, 1e10) }),
  weightOperation('failWrite', 3, { writeCount: fc.nat(15) }),
  weightOperation('failEncode', 1, {}),
  weightOperation('kill', 3, { stepCount: fc.nat(30) }),
  weightOperation('relaunch', 1, {}),
  weightOperation('retry', 1, {}),
  weightOperation('import', 1, {}),
  weightOperation('export', 2, { clipIndex: fc.nat(9) }),
  weightOperation('delete', 2, { clipIndex: fc.nat(9) }),
);

/** Without `waitsForIdle`, the next operation overlaps the work that this one has started. */
export const stepArbitrary = fc.record({
  operation: operationArbitrary,
  waitsForIdle: fc.boolean(),
});

export type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
