import { Asset } from 'expo-asset';

import type { ClipDraft } from '../../src/clips/createClipFileAdder';
import type { Runtime } from '../../src/startRuntime';
import { getTemporaryPath } from '../../src/storage/paths';
import { createFakeVideo } from '../fakes/media/fakeMediaFiles';
import { computePeaks } from '../fakes/media/fakeSignalProcessing';
import { encodeWav, type PcmAudio } from '../fakes/media/wav';

import { SAMPLE_CLIP_IDS } from './sampleClipData';
import transcripts from './speech/transcripts.json';
import { SAMPLE_RATE, synthesizeGuitar, synthesizeRally } from './synthesizeSamples';

const A_MINOR = [45, 57, 60, 64];
const C_MAJOR = [48, 55, 60, 64];
const F_MAJOR = [41, 53, 57, 60];
const G_MAJOR = [43, 55, 59, 62];

type Sample = Partial<ClipDraft> & Pick<ClipDraft, 'id' | 'title'> & { audio: PcmAudio };

async function decodeSpeech(assetModule: number): Promise<PcmAudio> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const buffer = await context.decodeAudioData(await response.arrayBuffer());
  const samples = new Int16Array(buffer.getChannelData(0).map((value) => value * 32_767));
  return { sampleRate: SAMPLE_RATE, channelCount: 1, samples };
}

function getMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

function getDaysAgo(dayCount: number, hours: number, minutes: number): string {
  const now = new Date();
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - dayCount,
    hours,
    minutes,
  ).toISOString();
}

async function addSample(
  { clips, services }: Runtime,
  { audio, type = 'audio', ...draft }: Sample,
): Promise<void> {
  const path = getTemporaryPath(type === 'video' ? 'sample.mp4' : 'sample.m4a');
  const bytes =
    type === 'video' ? createFakeVideo({ audio, width: 1920, height: 1080 }) : encodeWav(audio);
  services.fileStore.writeBytes(path, bytes);
  await clips.addClipFromFile(path, {
    ...draft,
    type,
    origin: 'buffer',
    durationMs: (audio.samples.length * 1000) / audio.sampleRate,
    peaks: computePeaks(audio),
  });
}

/** Needs a browser, which decodes the speech. */
export async function addSampleClips(runtime: Runtime): Promise<void> {
  const [tourPlanning, podcastOpening, studioIdea] = await Promise.all([
    decodeSpeech(require('./speech/tourPlanning.mp3')),
    decodeSpeech(require('./speech/podcastOpening.mp3')),
    decodeSpeech(require('./speech/studioIdea.mp3')),
  ]);
  const band = await runtime.clips.createTag('Band', 'purple');
  const practice = await runtime.clips.createTag('Practice', 'green');
  const ideas = await runtime.clips.createTag('Ideas', 'orange');

  const samples: Sample[] = [
    {
      id: SAMPLE_CLIP_IDS.bridge,
      title: 'Bridge, second try',
      createdAt: getMinutesAgo(3),
      audio: synthesizeGuitar([A_MINOR, F_MAJOR, C_MAJOR, G_MAJOR], 60),
      favorite: true,
      tagIds: [band.id],
      notes: 'Keep the quiet bar before the last chorus.',
      markers: [
        { offsetMs: 14_400, label: 'Build starts' },
        { offsetMs: 43_200, label: 'Best pass' },
      ],
    },
    {
      id: SAMPLE_CLIP_IDS.tourPlanning,
      title: 'Spring tour planning',
      createdAt: getMinutesAgo(49),
      audio: tourPlanning,
      tagIds: [band.id],
      notes: 'Decided on eight dates. Check the Leeds venue before announcing anything.',
      markers: [
        { offsetMs: transcripts.tourPlanning[2].startMs, label: 'Route' },
        { offsetMs: transcripts.tourPlanning[5].startMs, label: 'Merch table' },
      ],
      transcriptSegments: transcripts.tourPlanning,
      summary: 'Eight spring dates, starting in the north. The first two shows pay for the van.',
      summarySource: 'device',
      actionItems: [
        { text: 'Ask about the small PA', done: true },
        { text: 'Confirm the Leeds venue', done: false },
        { text: 'Announce on Friday', done: false },
      ],
    },
    {
      id: SAMPLE_CLIP_IDS.backhandDrill,
      title: 'Backhand drill',
      type: 'video',
      createdAt: getDaysAgo(1, 17, 20),
      audio: synthesizeRally(30),
      tagIds: [practice.id],
      markers: [{ offsetMs: 12_000, label: 'Late swing' }],
    },
    {
      id: SAMPLE_CLIP_IDS.podcastOpening,
      title: 'Podcast opening line',
      createdAt: getDaysAgo(1, 12, 5),
      audio: podcastOpening,
      favorite: true,
      tagIds: [ideas.id],
      transcriptSegments: transcripts.podcastOpening,
    },
    {
      id: SAMPLE_CLIP_IDS.chorusHarmony,
      title: 'Chorus harmony',
      createdAt: getDaysAgo(1, 9, 14),
      audio: synthesizeGuitar([C_MAJOR, G_MAJOR, A_MINOR, F_MAJOR], 24),
      tagIds: [band.id, ideas.id],
    },
    {
      id: SAMPLE_CLIP_IDS.studioIdea,
      title: 'Studio budget idea',
      createdAt: getDaysAgo(7, 20, 47),
      audio: studioIdea,
    },
  ];
  for (const sample of samples) await addSample(runtime, sample);
}
