import { z } from 'zod';

import { MAXIMUM_CLIP_SEC, MINIMUM_CLIP_SEC } from './clipLength';

/** Each field falls back to its default when the stored value is missing or invalid. */
export function createSettingsSchema(deviceLanguage: string) {
  return z.object({
    defaultClipSec: z.int().min(MINIMUM_CLIP_SEC).max(MAXIMUM_CLIP_SEC).catch(30),
    defaultMode: z.enum(['audio', 'video']).catch('audio'),
    quality: z.enum(['standard', 'high']).catch('high'),
    /** The BCP 47 tag of the transcription language. */
    language: z.string().catch(deviceLanguage),
    transcribeNewClips: z.boolean().catch(false),
    assistantEnabled: z.boolean().catch(true),
    cloudFallback: z.boolean().catch(false),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

/** AAC bits per second. */
export const AUDIO_BIT_RATES: Record<Settings['quality'], number> = {
  standard: 96_000,
  high: 192_000,
};
