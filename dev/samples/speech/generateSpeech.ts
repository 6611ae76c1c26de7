import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { concatenateSamples } from '../../fakes/media/fakeSignalProcessing';
import { decodeWav, encodeWav } from '../../fakes/media/wav';

// Usage: see ../README.md.

const ESPEAK_SAMPLE_RATE = 22_050;
const PAUSE_MS = 700;
const VOICES = { first: 'en-gb+m3', second: 'en-gb+f3', third: 'en-gb-x-rp+m7' };

type Line = [voice: keyof typeof VOICES, text: string];

const SCRIPTS: Record<string, Line[]> = {
  tourPlanning: [
    ['first', 'Okay, spring tour. We have eight dates on hold, and nothing is signed yet.'],
    ['second', 'Leeds still has not confirmed. I will call the venue tomorrow.'],
    ['third', 'If we start in the north we only drive the long stretch once.'],
    ['first', 'Right, so the budget for the van has to come out of the first two shows.'],
    ['second', 'I can ask about borrowing the small PA for that weekend.'],
    ['third', 'Who is running the merch table? We lost money on shirts last time.'],
    ['first', 'My sister offered. Let us print fifty and see how they go.'],
    ['second', 'The café in York wants an acoustic set in the afternoon as well.'],
    ['third', 'That works, if we are packed up by five.'],
    ['first', 'Then let us hold the announcement until Friday.'],
  ],
  podcastOpening: [
    ['second', 'Every good idea has a first take, and it is almost never the one you hear.'],
    ['second', 'This is a show about the other takes.'],
    ['second', 'I am glad you are here. Let us begin.'],
  ],
  studioIdea: [
    ['first', 'What if we track the drums in a proper studio, and do everything else at home?'],
    ['first', 'That is two days instead of six, so there is money left for the mix.'],
    ['first', 'I need to ask Priya about her weekday rate, and book the room before March.'],
  ],
};

const getDurationMs = (frameCount: number) => Math.round((frameCount * 1000) / ESPEAK_SAMPLE_RATE);

function synthesizeLine([voice, text]: Line): Int16Array {
  const wavBytes = execFileSync('espeak-ng', ['-v', VOICES[voice], '-s', '160', '--stdout', text]);
  const audio = decodeWav(new Uint8Array(wavBytes));
  if (audio?.sampleRate !== ESPEAK_SAMPLE_RATE)
    throw new Error(`Unexpected espeak-ng output: voice=${voice}`);
  return audio.samples;
}

/** Writes `name`.mp3 and returns its transcript. */
function writeSpeechFile(name: string, lines: Line[]) {
  const pause = new Int16Array((PAUSE_MS * ESPEAK_SAMPLE_RATE) / 1000);
  let samples: Int16Array = pause;
  const segments = lines.map((line) => {
    const startMs = getDurationMs(samples.length);
    samples = concatenateSamples([samples, synthesizeLine(line), pause]);
    return {
      startMs,
      endMs: getDurationMs(samples.length) - PAUSE_MS,
      text: line[1],
      language: 'en-US',
    };
  });
  execFileSync(
    'ffmpeg',
    [
      '-v',
      'error',
      '-y',
      '-i',
      '-',
      '-af',
      'volume=0.7',
      '-ar',
      '16000',
      '-b:a',
      '16k',
      join(__dirname, `${name}.mp3`),
    ],
    { input: encodeWav({ sampleRate: ESPEAK_SAMPLE_RATE, channelCount: 1, samples }) },
  );
  return segments;
}

const transcripts = Object.entries(SCRIPTS).map(([name, lines]) => [
  name,
  writeSpeechFile(name, lines),
]);
writeFileSync(
  join(__dirname, 'transcripts.json'),
  `${JSON.stringify(Object.fromEntries(transcripts), null, 2)}\n`,
);
