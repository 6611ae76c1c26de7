import { createFakeAudio, createFakeVideo } from '../../dev/fakes/media/fakeMediaFiles';
import { addTestClip } from '../../test/helpers/addTestClip';
import { createSegments } from '../../test/helpers/createSegments';
import { createTestServices } from '../../test/helpers/createTestServices';
import { flushPromises } from '../../test/helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../../test/helpers/startTestRuntime';
import { InsufficientStorageError } from '../storage/freeSpace';

import type { AddClipOptions } from './createClipFileAdder';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

describe('addClipFromFile', () => {
  function addVideo(options?: AddClipOptions, tagIds: string[] = []) {
    runtime.services.fileStore.writeBytes(
      'temporary/render.mp4',
      createFakeVideo({ durationMs: 1000 }),
    );
    const draft = {
      id: 'new',
      title: 'New',
      type: 'video',
      durationMs: 1000,
      origin: 'edited',
      tagIds,
    } as const;
    return runtime.clips.addClipFromFile('temporary/render.mp4', draft, options);
  }

  it('moves the file into the library, with a thumbnail', async () => {
    const clip = await addVideo();

    expect(await runtime.clips.getClip('new')).toEqual(clip);
    expect(runtime.services.fileStore.listAllPaths().sort()).toEqual([
      'clips/new.mp4',
      'thumbnails/new.jpg',
    ]);
  });

  it('stores the peaks, so that reading them decodes nothing', async () => {
    await addVideo();
    runtime.services.mediaEngine.stageCalls.length = 0;

    expect(await runtime.clips.getPeaks('new')).toHaveLength(20);
    expect(runtime.services.mediaEngine.stageCalls).toEqual([]);
  });

  it('leaves no thumbnail without its video after a kill', async () => {
    const { moveFile } = runtime.services.fileStore;
    jest.spyOn(runtime.services.fileStore, 'moveFile').mockImplementation(async (...paths) => {
      await (paths[1].startsWith('clips/') ? new Promise(() => {}) : moveFile(...paths));
    });

    void addVideo();
    await flushPromises();

    expect(runtime.services.fileStore.listDirectory('thumbnails')).toEqual([]);
  });

  it('keeps a video whose thumbnail fails', async () => {
    runtime.services.mediaEngine.failNextCall('extractThumbnail');

    expect(await addVideo()).toMatchObject({ thumbnailPath: null });
  });

  it('skips a tag that no longer exists', async () => {
    await addVideo({}, ['deleted-tag']);

    expect(await runtime.clips.getClip('new')).toMatchObject({ tagIds: [] });
  });

  it('leaves no row or file when the related write fails', async () => {
    const relatedWrite = {
      changedTables: [],
      writeRows: () => Promise.reject(new Error('Disk full')),
    };

    await expect(addVideo({ relatedWrite })).rejects.toThrow('Disk full');

    expect(await runtime.clips.listClips()).toEqual([]);
    expect(runtime.services.fileStore.listAllPaths()).toEqual([]);
  });

  it('reports the added clip', async () => {
    const listener = jest.fn();
    runtime.clips.addClipAddedListener(listener);

    const clip = await addVideo();

    expect(listener.mock.calls).toEqual([[clip]]);
  });
});

describe('deleteClips', () => {
  it('keeps the source ID of a copy whose original is deleted', async () => {
    const original = await addTestClip(runtime);
    const copy = await addTestClip(runtime, { origin: 'edited', sourceClipId: original.id });

    await runtime.clips.deleteClips([original.id]);

    expect(await runtime.clips.listClips()).toEqual([copy]);
  });

  it('deletes the thumbnail', async () => {
    runtime.services.fileStore.writeBytes('thumbnails/a.jpg', Uint8Array.of(1));
    const clip = await addTestClip(runtime, { type: 'video', thumbnailPath: 'thumbnails/a.jpg' });

    await runtime.clips.deleteClips([clip.id]);

    expect(runtime.services.fileStore.listAllPaths()).toEqual([]);
  });

  it('deletes at the next launch a file that could not be deleted', async () => {
    const clip = await addTestClip(runtime);
    jest.spyOn(runtime.services.fileStore, 'deletePath').mockImplementationOnce(() => {
      throw new Error('Busy');
    });
    await runtime.clips.deleteClips([clip.id]);
    expect(runtime.services.fileStore.listAllPaths()).toEqual([clip.filePath]);

    await startTestRuntime({ services: await createTestServices(runtime.services.storage) });

    expect(runtime.services.fileStore.listAllPaths()).toEqual([]);
  });

  it('succeeds when the record of the deleted file cannot be removed', async () => {
    const clip = await addTestClip(runtime);
    await runtime.services.storage.connection.execAsync(
      "CREATE TRIGGER full_disk BEFORE DELETE ON pending_file_deletions BEGIN SELECT RAISE(ABORT, 'full'); END",
    );

    await runtime.clips.deleteClips([clip.id]);

    expect(runtime.services.fileStore.listAllPaths()).toEqual([]);
  });

  it('keeps the file when the transaction fails and the disk has space', async () => {
    const clip = await addTestClip(runtime);
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await expect(runtime.clips.deleteClips([clip.id])).rejects.toThrow('SQLITE_IOERR');

    expect(runtime.clips.isFileMissing(clip)).toBe(false);
  });

  it('makes late writes for the clip do nothing', async () => {
    const { id } = await addTestClip(runtime);
    await runtime.clips.deleteClips([id]);

    await runtime.clips.updateClip(id, { title: 'Late' });
    await runtime.clips.replaceTranscript(id, createSegments('Late'));
    await runtime.clips.replaceActionItems(id, [{ text: 'Late', done: false }]);

    expect(await runtime.clips.getClip(id)).toBeNull();
    expect(await runtime.clips.listTranscriptSegments(id)).toEqual([]);
    expect(await runtime.clips.listActionItems(id)).toEqual([]);
  });
});

describe('duplicateClip', () => {
  it('copies the file, tags, markers, transcript, summary and action items', async () => {
    const content = {
      markers: [{ offsetMs: 1000, label: 'Start' }],
      transcriptSegments: createSegments('Hello'),
      actionItems: [{ text: 'Call', done: true, source: 'cloud' as const }],
    };
    const bytes = Uint8Array.of(1, 2);
    const original = await addTestClip(runtime, {
      ...content,
      bytes,
      title: 'Talk',
      tagNames: ['Band'],
      summary: 'Short',
    });

    const copy = await runtime.clips.duplicateClip(original.id);
    await runtime.clips.deleteClips([original.id]);

    expect(await runtime.clips.getClip(copy.id)).toMatchObject({
      title: 'Talk copy',
      tagIds: original.tagIds,
      summary: 'Short',
      transcriptStatus: 'done',
    });
    expect(runtime.services.fileStore.getBytes(copy.filePath)).toEqual(bytes);
    expect({
      markers: await runtime.clips.listMarkers(copy.id),
      transcriptSegments: await runtime.clips.listTranscriptSegments(copy.id),
      actionItems: await runtime.clips.listActionItems(copy.id),
    }).toMatchObject(content);
  });

  it('does not copy a pending transcription', async () => {
    const { id } = await addTestClip(runtime, { transcriptStatus: 'pending' });

    expect(await runtime.clips.duplicateClip(id)).toMatchObject({ transcriptStatus: 'none' });
  });

  it('does not mark a partial transcript as done', async () => {
    const transcriptSegments = createSegments('Only the first joined clip');
    const { id } = await addTestClip(runtime, { transcriptSegments, transcriptStatus: 'none' });

    expect((await runtime.clips.duplicateClip(id)).transcriptStatus).toBe('none');
  });

  it('rejects when storage is low', async () => {
    const { id } = await addTestClip(runtime);
    runtime.services.fileStore.setFreeBytes(10_000_000);

    await expect(runtime.clips.duplicateClip(id)).rejects.toThrow(InsufficientStorageError);
  });
});

describe('restoreOrphanedFiles', () => {
  it('lists a finished file that has no row', async () => {
    runtime.services.fileStore.writeBytes(
      'clips/orphan.m4a',
      createFakeAudio({ durationMs: 1000 }),
    );

    await runtime.clips.restoreOrphanedFiles([]);

    expect(await runtime.clips.listClips()).toMatchObject([
      { title: 'Recovered clip', filePath: 'clips/orphan.m4a', durationMs: 1000 },
    ]);
  });

  it('leaves the file of a pending save to the save queue', async () => {
    runtime.services.fileStore.writeBytes(
      'clips/saving.m4a',
      createFakeAudio({ durationMs: 1000 }),
    );

    await runtime.clips.restoreOrphanedFiles(['saving']);

    expect(await runtime.clips.listClips()).toEqual([]);
  });

  it('keeps a file that it cannot decode', async () => {
    runtime.services.fileStore.writeBytes('clips/damaged.m4a', Uint8Array.of(1));

    await runtime.clips.restoreOrphanedFiles([]);

    expect(runtime.services.fileStore.listAllPaths()).toEqual(['clips/damaged.m4a']);
  });
});

it('lists markers in the order of their offsets', async () => {
  const { id } = await addTestClip(runtime, { markers: [{ offsetMs: 9000, label: 'Late' }] });

  await runtime.clips.addMarker(id, { offsetMs: 1000, label: 'Early' });

  expect(await runtime.clips.listMarkers(id)).toMatchObject([
    { label: 'Early' },
    { label: 'Late' },
  ]);
});

it('reports the storage used by kind', async () => {
  await addTestClip(runtime, { bytes: new Uint8Array(10) });
  await addTestClip(runtime, { bytes: new Uint8Array(20) });
  await addTestClip(runtime, { type: 'video', bytes: new Uint8Array(400) });
  runtime.services.fileStore.writeBytes('buffer/current/0.pcm', new Uint8Array(5));

  expect(await runtime.clips.readStorageUsage()).toMatchObject({
    audioBytes: 30,
    videoBytes: 400,
    bufferBytes: 5,
  });
});
