import { isStorageError, MediaError } from '../media/MediaEngine';

import type { RecipeIssue } from './validateRecipe';

export class EditorLockedError extends Error {
  constructor() {
    super('The export requires entitlement.premium=true');
  }
}

export class InvalidRecipeError extends Error {
  constructor(readonly issues: RecipeIssue[]) {
    super(`Invalid recipe: causes=${issues.map((issue) => issue.cause).join(',')}`);
  }
}

export type ExportFailure =
  'cancelled' | 'locked' | 'invalidRecipe' | 'insufficientStorage' | 'missingFile' | 'failed';

export function getExportFailure(error: unknown): ExportFailure {
  if (error instanceof EditorLockedError) return 'locked';
  if (error instanceof InvalidRecipeError) return 'invalidRecipe';
  if (isStorageError(error)) return 'insufficientStorage';
  const code = error instanceof MediaError ? error.code : null;
  return code === 'cancelled' || code === 'missingFile' ? code : 'failed';
}
