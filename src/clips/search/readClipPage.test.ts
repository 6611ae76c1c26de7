import fc from 'fast-check';

import { addTestClip } from '../../../test/helpers/addTestClip';
import { createSegments } from '../../../test/helpers/createSegments';
import { startTestRuntime, type TestRuntime } from '../../../test/helpers/startTestRuntime';

import { CLIP_PAGE_SIZE, type ClipFilter } from './readClipPage';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

async function findTitles(filter: ClipFilter): Promise<string[]> {
  const { items } = await runtime.clips.readClipPage(filter);
  return items.map(({ clip }) => clip.title);
}

describe.each([
  ['title', (text: string) => ({ title: text })],
  ['notes', (text: string) => ({ notes: text })],
  ['tag', (text: string) => ({ tagNames: [text] })],
  ['transcript', (text: string) => ({ transcriptSegments: createSegments('First.', text) })],
])('search in the %s', (_, createFields) => {
  it.each([
    ['BUDGET', 'the budget meeting', 'the budge meeting'],
    ['cafe', 'Café', 'Cage'],
    ['москва', 'Москва', 'Моска'],
    ['乐', '音乐会', '音会'],
    ['100%', 'We gave 100% today', 'We gave 1000 today'],
    ['a_b', 'file a_b', 'file acb'],
    [`"it's"`, '“It’s” fine', 'its fine'],
    ['  padded ', 'padded', 'added'],
  ])('finds %j in %j and not in %j', async (query, matchingText, otherText) => {
    const clip = await addTestClip(runtime, createFields(matchingText));
    await addTestClip(runtime, createFields(otherText));

    const { items } = await runtime.clips.readClipPage({ query });

    expect(items.map((item) => item.clip.id)).toEqual([clip.id]);
  });
});

describe('transcript search', () => {
  it('reports the first segment that contains the query', async () => {
    const transcriptSegments = createSegments('🎸 Große Straße…', 'The budget.', 'Budget again.');
    await addTestClip(runtime, { transcriptSegments });

    const { items } = await runtime.clips.readClipPage({ query: 'the budget.' });

    expect(items[0].spokenMatch).toEqual({
      startMs: transcriptSegments[1].startMs,
      text: 'The budget.',
    });
  });

  it('finds a phrase that continues in the next segment', async () => {
    await addTestClip(runtime, {
      transcriptSegments: createSegments('We need a', 'bigger van', 'soon'),
    });

    const { items } = await runtime.clips.readClipPage({ query: 'a bigger' });

    expect(items[0].spokenMatch).toEqual({ startMs: 0, text: 'We need a bigger van' });
  });

  it('reports no spoken match when only the title matches', async () => {
    await addTestClip(runtime, { title: 'Budget', transcriptSegments: createSegments('Hello') });

    const { items } = await runtime.clips.readClipPage({ query: 'budget' });

    expect(items[0].spokenMatch).toBeNull();
  });

  it('finds every substring of any transcript', async () => {
    const clip = await addTestClip(runtime, { title: '' });
    const characters = fc.array(fc.constantFrom(...'abé Я乐🎸%'), { minLength: 1, maxLength: 60 });

    await fc.assert(
      fc.asyncProperty(
        characters,
        fc.nat(),
        fc.integer({ min: 1, max: 40 }),
        async (text, offset, length) => {
          await runtime.clips.replaceTranscript(clip.id, createSegments(text.join('')));
          const query = text
            .slice(offset % text.length)
            .slice(0, length)
            .join('');

          expect(await findTitles({ query })).toHaveLength(1);
        },
      ),
    );
  });
});

describe('after a change', () => {
  it('finds the new title only', async () => {
    const clip = await addTestClip(runtime, { title: 'Verse' });

    await runtime.clips.updateClip(clip.id, { title: 'Chorus' });

    expect(await findTitles({ query: 'chorus' })).toEqual(['Chorus']);
    expect(await findTitles({ query: 'verse' })).toEqual([]);
  });

  it('finds the new transcript only', async () => {
    const clip = await addTestClip(runtime, { transcriptSegments: createSegments('verse') });

    await runtime.clips.replaceTranscript(clip.id, createSegments('chorus'));

    expect(await findTitles({ query: 'chorus' })).toEqual([clip.title]);
    expect(await findTitles({ query: 'verse' })).toEqual([]);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await addTestClip(runtime, {
      title: 'Favorite song',
      favorite: true,
      createdAt: '2026-01-01T00:00:00.000Z',
    });
    await addTestClip(runtime, {
      title: 'Video song',
      type: 'video',
      createdAt: '2026-01-03T00:00:00.000Z',
    });
    await addTestClip(runtime, {
      title: 'Tagged talk',
      tagNames: ['Band'],
      createdAt: '2026-01-02T00:00:00.000Z',
    });
  });

  it.each<[ClipFilter, string[]]>([
    [{}, ['Video song', 'Tagged talk', 'Favorite song']],
    [{ isFavorite: true }, ['Favorite song']],
    [{ type: 'audio' }, ['Tagged talk', 'Favorite song']],
    [{ type: 'audio', query: 'song' }, ['Favorite song']],
  ])('%j lists %j, newest first', async (filter, expectedTitles) => {
    expect(await findTitles(filter)).toEqual(expectedTitles);
  });

  it('lists the clips of a tag', async () => {
    const [tag] = await runtime.clips.listTags();

    expect(await findTitles({ tagId: tag.id })).toEqual(['Tagged talk']);
  });
});

describe('paging', () => {
  async function addSimultaneousClips(clipCount: number): Promise<void> {
    for (let index = 0; index < clipCount; index++) {
      await addTestClip(runtime, { durationMs: 10, createdAt: '2026-01-01T00:00:00.000Z' });
    }
  }

  it('lists each clip once when a clip is added between two pages', async () => {
    await addSimultaneousClips(CLIP_PAGE_SIZE + 3);
    const firstPage = await runtime.clips.readClipPage({});
    await addTestClip(runtime, { createdAt: '2026-02-01T00:00:00.000Z' });

    const secondPage = await runtime.clips.readClipPage({}, firstPage.nextCursor);

    const clipIds = [...firstPage.items, ...secondPage.items].map(({ clip }) => clip.id);
    expect(secondPage.items).toHaveLength(3);
    expect(new Set(clipIds).size).toBe(CLIP_PAGE_SIZE + 3);
  });

  it('has no next page after exactly one full page', async () => {
    await addSimultaneousClips(CLIP_PAGE_SIZE);

    expect((await runtime.clips.readClipPage({})).nextCursor).toBeNull();
  });
});
