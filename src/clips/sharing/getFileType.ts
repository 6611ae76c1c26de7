import type { ClipType } from '../Clip';
import type { FileType } from '../ClipServices';

const FILE_TYPES: Record<string, FileType | undefined> = {
  '3gp': { mimeType: 'video/3gpp', uti: 'public.3gpp' },
  aac: { mimeType: 'audio/aac', uti: 'public.aac-audio' },
  aiff: { mimeType: 'audio/aiff', uti: 'public.aiff-audio' },
  amr: { mimeType: 'audio/amr', uti: 'org.3gpp.adaptive-multi-rate-audio' },
  avi: { mimeType: 'video/avi', uti: 'public.avi' },
  caf: { mimeType: 'audio/x-caf', uti: 'com.apple.coreaudio-format' },
  flac: { mimeType: 'audio/flac', uti: 'org.xiph.flac' },
  m4a: { mimeType: 'audio/mp4', uti: 'com.apple.m4a-audio' },
  mkv: { mimeType: 'video/x-matroska', uti: 'public.movie' },
  mov: { mimeType: 'video/quicktime', uti: 'com.apple.quicktime-movie' },
  mp3: { mimeType: 'audio/mpeg', uti: 'public.mp3' },
  mp4: { mimeType: 'video/mp4', uti: 'public.mpeg-4' },
  ogg: { mimeType: 'audio/ogg', uti: 'public.audio' },
  srt: { mimeType: 'application/x-subrip', uti: 'public.plain-text' },
  txt: { mimeType: 'text/plain', uti: 'public.plain-text' },
  wav: { mimeType: 'audio/wav', uti: 'com.microsoft.waveform-audio' },
  webm: { mimeType: 'video/webm', uti: 'org.webmproject.webm' },
};

/** Containers whose MIME type depends on their tracks. */
const AUDIO_OR_VIDEO_EXTENSIONS = ['3gp', 'mkv', 'mp4', 'ogg', 'webm'];

export function getMediaFileType(extension: string, clipType: ClipType): FileType {
  const { mimeType, uti } = getFileType(extension);
  const dependsOnTracks = AUDIO_OR_VIDEO_EXTENSIONS.includes(extension);
  return { mimeType: dependsOnTracks ? `${clipType}/${mimeType.split('/')[1]}` : mimeType, uti };
}

export function getFileType(extension: string): FileType {
  return FILE_TYPES[extension] ?? { mimeType: 'application/octet-stream', uti: 'public.data' };
}
