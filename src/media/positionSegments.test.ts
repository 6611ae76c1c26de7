import fc from 'fast-check';

import {
  groupSegmentRuns,
  positionSegments,
  selectDominantSegments,
  type ProbedSegment,
} from './positionSegments';

function createSegment(startMs: number, endMs: number, videoFormatId = 'portrait'): ProbedSegment {
  const size = { width: 2, height: 2 };
  return { path: `${startMs}.mp4`, endMs, durationMs: endMs - startMs, size, videoFormatId };
}

function getPositions(segments: ProbedSegment[], durationMs: number): number[][] {
  return positionSegments(segments, durationMs).map(({ offsetMs, endMs }) => [offsetMs, endMs]);
}

it('drops the segments outside the output', () => {
  const segments = [createSegment(-900, 0), createSegment(100, 900), createSegment(1000, 2000)];

  expect(getPositions(segments, 1000)).toEqual([[100, 900]]);
});

it('keeps a negative offset for a segment that starts before the output', () => {
  expect(getPositions([createSegment(-400, 1600)], 1000)).toEqual([[-400, 1000]]);
});

it('shortens the earlier of two overlapping segments', () => {
  expect(getPositions([createSegment(450, 1000), createSegment(0, 500)], 1000)).toEqual([
    [0, 450],
    [450, 1000],
  ]);
});

it('positions every segment by its own end time, without overlap', () => {
  // A negative delay is a segment that is longer than the time between two stop requests.
  const restartDelays = fc.array(fc.integer({ min: -100, max: 500 }), {
    minLength: 90,
    maxLength: 90,
  });
  fc.assert(
    fc.property(restartDelays, (delaysMs) => {
      const segments = delaysMs.map((delayMs, index) =>
        createSegment(index * 10_000 + delayMs, (index + 1) * 10_000),
      );

      const timeline = positionSegments(segments, 900_000);

      expect(timeline.map(({ offsetMs }, index) => offsetMs - index * 10_000)).toEqual(delaysMs);
      expect(timeline.slice(1).every((next, index) => timeline[index].endMs <= next.offsetMs)).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});

describe('with a change of format', () => {
  const timeline = positionSegments(
    [createSegment(-5000, 300), createSegment(400, 1400, 'landscape'), createSegment(1500, 1900)],
    2000,
  );

  it('groups runs that cover the whole output', () => {
    expect(groupSegmentRuns(timeline, 2000).map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
      [0, 400],
      [400, 1500],
      [1500, 2000],
    ]);
  });

  it('selects the format that is visible the longest', () => {
    expect(selectDominantSegments(timeline)).toMatchObject([{ videoFormatId: 'landscape' }]);
  });
});
