import type { EditRecipe, SourceClip } from './EditRecipe';

const AUDIO_TOOLS = ['trim', 'cut', 'fade', 'volume', 'speed', 'cleanup', 'join'] as const;
const VIDEO_TOOLS = [...AUDIO_TOOLS, 'extractAudio'] as const;

export type EditTool = (typeof VIDEO_TOOLS)[number];

export function listAvailableTools(clip: SourceClip): readonly EditTool[] {
  return clip.type === 'video' ? VIDEO_TOOLS : AUDIO_TOOLS;
}

/** Returns the tools whose part of `recipe` changes the copy. */
export function listAppliedTools(recipe: EditRecipe, clip: SourceClip): EditTool[] {
  const isApplied: Record<EditTool, boolean> = {
    trim: recipe.trimStartMs > 0 || recipe.trimEndMs < clip.durationMs,
    cut: recipe.cuts.length > 0,
    fade: recipe.fadeInMs > 0 || recipe.fadeOutMs > 0,
    volume: recipe.volume !== 1,
    speed: recipe.speed !== 1,
    cleanup: recipe.cleanup,
    join: recipe.joinClipIds.length > 0,
    extractAudio: recipe.extractAudio,
  };
  return VIDEO_TOOLS.filter((tool) => isApplied[tool]);
}
