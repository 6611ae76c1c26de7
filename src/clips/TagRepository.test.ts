import { addTestClip } from '../../test/helpers/addTestClip';
import { startTestRuntime, type TestRuntime } from '../../test/helpers/startTestRuntime';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

it.each([
  ['   ', 'empty'],
  ['x'.repeat(31), 'tooLong'],
  [' МОСКВА ', 'duplicate'],
])('rejects the name %j as %s', async (name, problem) => {
  await runtime.clips.createTag('Москва');

  await expect(runtime.clips.createTag(name)).rejects.toMatchObject({ problem });
});

it('counts an emoji as one character', async () => {
  const name = '🎸'.repeat(30);

  expect(await runtime.clips.createTag(name)).toMatchObject({ name });
});

it('gives consecutive tags different colors', async () => {
  const firstTag = await runtime.clips.createTag('Band');

  expect((await runtime.clips.createTag('Ideas')).color).not.toBe(firstTag.color);
});

it('lets a tag change its color and the case of its own name', async () => {
  const { id } = await runtime.clips.createTag('band');

  await runtime.clips.updateTag({ id, name: 'BAND', color: 'teal' });

  expect(await runtime.clips.listTags()).toEqual([{ id, name: 'BAND', color: 'teal' }]);
});

it("rejects a rename to another tag's name", async () => {
  await runtime.clips.createTag('Band');
  const tag = await runtime.clips.createTag('Ideas');

  await expect(runtime.clips.updateTag({ ...tag, name: 'band' })).rejects.toMatchObject({
    problem: 'duplicate',
  });
});

it('assigns a tag to clips of which some have it already', async () => {
  const taggedClip = await addTestClip(runtime, { tagNames: ['Band'] });
  const clipIds = [taggedClip.id, (await addTestClip(runtime)).id];
  const [tagId] = taggedClip.tagIds;

  await runtime.clips.assignTag(clipIds, tagId);

  expect(await runtime.clips.countTagAssignments(clipIds)).toEqual({ [tagId]: 2 });
});

it('unassigns a tag from the given clips only', async () => {
  const clip = await addTestClip(runtime, { tagNames: ['Band'] });
  const otherClip = await addTestClip(runtime, { tagNames: ['Band'] });

  await runtime.clips.unassignTag([clip.id], clip.tagIds[0]);

  expect(await runtime.clips.getClip(clip.id)).toMatchObject({ tagIds: [] });
  expect(await runtime.clips.getClip(otherClip.id)).toEqual(otherClip);
});

it('keeps the clips of a deleted tag', async () => {
  const clip = await addTestClip(runtime, { tagNames: ['Band'] });

  await runtime.clips.deleteTag(clip.tagIds[0]);

  expect(await runtime.clips.getClip(clip.id)).toEqual({ ...clip, tagIds: [] });
});
