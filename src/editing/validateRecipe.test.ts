import { createSourceClip } from '../../test/fixtures/editArbitraries';

import { createDefaultRecipe, type EditRecipe } from './EditRecipe';
import type { EditTool } from './editTools';
import { getIssueMessage, validateRecipe } from './validateRecipe';

function validateChanges(changes: Partial<EditRecipe>, durationMs = 60_000) {
  const recipe = { ...createDefaultRecipe(durationMs), ...changes };
  return validateRecipe(recipe, [createSourceClip('first', { durationMs })]);
}

test.each<[Partial<EditRecipe>, EditTool, string]>([
  [{ trimStartMs: -1 }, 'trim', 'must be inside the clip'],
  [{ trimEndMs: 60_001 }, 'trim', 'must be inside the clip'],
  [{ trimStartMs: NaN }, 'trim', 'must be inside the clip'],
  [{ trimStartMs: 5000, trimEndMs: 5000 }, 'trim', 'start must come before the end'],
  [{ trimEndMs: 999 }, 'trim', 'at least 1 second'],
  [{ cuts: [{ startMs: 9000, endMs: 8000 }] }, 'cut', 'Cut 1 must start before it ends'],
  [{ trimEndMs: 8000, cuts: [{ startMs: 7000, endMs: 9000 }] }, 'cut', 'Cut 1 is outside'],
  [{ cuts: [{ startMs: 500, endMs: 60_000 }] }, 'cut', 'at least 1 second'],
  [{ fadeInMs: 5001 }, 'fade', '0 to 5 seconds'],
  [{ fadeOutMs: -1 }, 'fade', '0 to 5 seconds'],
  [{ volume: 2.01 }, 'volume', '0% to 200%'],
  [{ speed: 0 }, 'speed', '0.5× to 2×'],
  [{ speed: 2, trimEndMs: 1500 }, 'speed', 'at least 1 second'],
  [{ joinClipIds: ['deleted'] }, 'join', 'no longer on this phone'],
  [{ extractAudio: true }, 'extractAudio', 'only be extracted from a video'],
])('%j is reported at the %s tool: %s', (changes, expectedTool, expectedText) => {
  const issues = validateChanges(changes);

  expect(issues.map((issue) => [issue.tool, getIssueMessage(issue)])).toEqual([
    [expectedTool, expect.stringContaining(expectedText)],
  ]);
});

test('a copy over six hours is reported', () => {
  expect(validateChanges({ speed: 0.5 }, 4 * 3_600_000)).toEqual([
    { cause: 'outputTooLong', tool: 'speed' },
  ]);
});

test.each<Partial<EditRecipe>>([
  { trimEndMs: 1000 },
  { trimEndMs: 500, speed: 0.5 },
  { cuts: [{ startMs: 0, endMs: 59_000 }] },
  { fadeInMs: 5000, fadeOutMs: 5000, volume: 2, speed: 2 },
  { volume: 0 },
])('%j, which is at a limit, is valid', (changes) => {
  expect(validateChanges(changes)).toEqual([]);
});
