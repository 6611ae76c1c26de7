import type { RecipeIssue } from './validateRecipe';
import { MediaError } from '../media/MediaEngine';
import { InsufficientStorageError } from '../storage/freeSpace';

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
  if (error instanceof InsufficientStorageError) return 'insufficientStorage';
  if (!(error instanceof MediaError)) return 'failed';
  switch (error.code) {
    case 'cancelled':
    case 'insufficientStorage':
    case 'missingFile':
      return error.code;
    default:
      return 'failed';
  }
}
