import { clampNumber } from '../../../src/utils/clampNumber';

const PROCESSOR_SOURCE = `
registerProcessor('chunk-forwarder', class extends AudioWorkletProcessor {
  chunk = new Float32Array(sampleRate / 10);
  length = 0;
  process([[input = []]]) {
    for (const sample of input) {
      this.chunk[this.length++] = sample;
      if (this.length < this.chunk.length) continue;
      this.port.postMessage(this.chunk);
      this.length = 0;
    }
    return true;
  }
});`;

/** Delivers 100 ms chunks until the returned function is called. Rejects without a microphone. */
export async function openComputerMicrophone(
  sampleRate: number,
  onSamples: (samples: Int16Array) => void,
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    // Voice processing would mangle music, and the phones record without it.
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext({ sampleRate });
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(moduleUrl);
  URL.revokeObjectURL(moduleUrl);

  const node = new AudioWorkletNode(context, 'chunk-forwarder', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  node.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    onSamples(Int16Array.from(data, (sample) => 32_767 * clampNumber(sample, -1, 1)));
  context.createMediaStreamSource(stream).connect(node);

  return () => {
    node.port.onmessage = null;
    for (const track of stream.getTracks()) track.stop();
    void context.close();
  };
}
