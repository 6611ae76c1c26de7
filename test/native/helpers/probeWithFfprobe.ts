import { MediaError } from '../../../src/media/MediaEngine';
import type { ProbeResult } from '../../../src/media/MediaStages';

import { runProcess } from './runProcess';

type Stream = {
  codec_type: string;
  sample_rate: string;
  channels: number;
  width: number;
  height: number;
  extradata_hash?: string;
  disposition: { attached_pic: number };
  side_data_list?: { rotation?: number }[];
};

export async function probeWithFfprobe(absolutePath: string): Promise<ProbeResult> {
  const { exitCode, stdout, stderr } = await runProcess('ffprobe', [
    ...'-v error -of json -show_format -show_streams -show_data_hash md5'.split(' '),
    absolutePath,
  ]);
  if (exitCode !== 0) throw new MediaError('unsupportedFile', stderr);
  const { streams, format } = JSON.parse(stdout.toString()) as {
    streams: Stream[];
    format: { duration?: string };
  };
  const audio = streams.find((stream) => stream.codec_type === 'audio');
  const video = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  const rotation = video?.side_data_list?.find((data) => data.rotation)?.rotation ?? 0;
  const [width, height] =
    rotation % 180 === 0 ? [video?.width, video?.height] : [video?.height, video?.width];
  return {
    type: video ? 'video' : 'audio',
    durationMs: Number(format.duration) * 1000,
    audio: audio ? { sampleRate: Number(audio.sample_rate), channelCount: audio.channels } : null,
    video: width && height ? { width, height } : null,
    videoFormatId: video ? [width, height, rotation, video.extradata_hash].join() : null,
  };
}
