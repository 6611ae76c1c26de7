import type { PcmAudio } from '../fakes/media/wav';

export const SAMPLE_RATE = 16_000;

/** MIDI note numbers, bass first. */
type Chord = readonly number[];

type Sound = { startSec: number; gain: number; waveform: Float32Array };

function getFrequencyHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** A plucked string, by the Karplus-Strong algorithm. */
function synthesizePluck(frequencyHz: number, durationSec: number, decay: number): Float32Array {
  const waveform = new Float32Array(durationSec * SAMPLE_RATE);
  const periodFrames = Math.round(SAMPLE_RATE / frequencyHz - 0.5);
  for (let index = 0; index < waveform.length; index++) {
    waveform[index] =
      index <= periodFrames
        ? (2 * index) / periodFrames - 1
        : (decay * (waveform[index - periodFrames] + waveform[index - periodFrames - 1])) / 2;
  }
  return waveform;
}

function mixSounds(sounds: Sound[], durationSec: number): PcmAudio {
  const samples = new Int16Array(durationSec * SAMPLE_RATE);
  for (const { startSec, gain, waveform } of sounds) {
    const startIndex = Math.round(startSec * SAMPLE_RATE);
    const frameCount = Math.min(waveform.length, samples.length - startIndex);
    for (let index = 0; index < frameCount; index++) {
      samples[startIndex + index] += 32_767 * gain * waveform[index];
    }
  }
  return { sampleRate: SAMPLE_RATE, channelCount: 1, samples };
}

/** A guitar that picks each chord for one bar, in phrases that swell and fade. */
export function synthesizeGuitar(chords: readonly Chord[], durationSec: number): PcmAudio {
  const noteSec = 0.3;
  const stringIndexes = [0, 1, 2, 3, 2, 1, 3, 2];
  const waveforms = chords.map((chord) =>
    chord.map((note) => synthesizePluck(getFrequencyHz(note), 2, 0.98)),
  );
  const sounds: Sound[] = [];
  for (let noteIndex = 0; noteIndex * noteSec < durationSec - 1; noteIndex++) {
    const startSec = noteIndex * noteSec;
    const barIndex = Math.floor(noteIndex / stringIndexes.length);
    const swell = Math.sin(startSec / 2.3 + 0.5) ** 2 * (0.65 + 0.35 * Math.cos(startSec / 4.7));
    sounds.push({
      startSec,
      gain: 0.01 + 0.4 * swell,
      waveform:
        waveforms[barIndex % chords.length][stringIndexes[noteIndex % stringIndexes.length]],
    });
  }
  return mixSounds(sounds, durationSec);
}

/** A tennis ball that bounces, is hit, and strikes a wall, repeatedly. */
export function synthesizeRally(durationSec: number): PcmAudio {
  const [bounce, racket, wall] = [150, 420, 230].map((frequencyHz) =>
    synthesizePluck(frequencyHz, 1, 0.8),
  );
  const sounds: Sound[] = [];
  for (let startSec = 0.6; startSec < durationSec - 2; startSec += 2.3 + 0.3 * Math.sin(startSec)) {
    sounds.push(
      { startSec, gain: 0.15, waveform: bounce },
      { startSec: startSec + 0.45, gain: 0.6 + 0.2 * Math.cos(startSec), waveform: racket },
      { startSec: startSec + 1.1, gain: 0.3, waveform: wall },
    );
  }
  return mixSounds(sounds, durationSec);
}
