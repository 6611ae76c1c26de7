import { areRecipesEqual, type EditRecipe } from './EditRecipe';

export type EditHistory = {
  undoStack: EditRecipe[];
  committedRecipe: EditRecipe;
  /** The recipe on screen. It differs from `committedRecipe` only during a drag. */
  recipe: EditRecipe;
  redoStack: EditRecipe[];
};

export type EditAction =
  /** Shows a change without creating an undo step. */
  | { type: 'preview'; changes: Partial<EditRecipe> }
  /** Makes `changes`, and the previewed changes before them, one undo step. */
  | { type: 'commit'; changes: Partial<EditRecipe> }
  | { type: 'undo' }
  | { type: 'redo' };

export function createEditHistory(recipe: EditRecipe): EditHistory {
  return { undoStack: [], committedRecipe: recipe, recipe, redoStack: [] };
}

export function reduceEditHistory(history: EditHistory, action: EditAction): EditHistory {
  const { undoStack, committedRecipe, redoStack } = history;
  switch (action.type) {
    case 'preview':
      return { ...history, recipe: { ...history.recipe, ...action.changes } };
    case 'commit': {
      const recipe = { ...history.recipe, ...action.changes };
      if (areRecipesEqual(recipe, committedRecipe)) return { ...history, recipe: committedRecipe };
      return { ...createEditHistory(recipe), undoStack: [...undoStack, committedRecipe] };
    }
    case 'undo': {
      const recipe = undoStack.at(-1);
      if (!recipe) return history;
      return {
        ...createEditHistory(recipe),
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, committedRecipe],
      };
    }
    case 'redo': {
      const recipe = redoStack.at(-1);
      if (!recipe) return history;
      return {
        ...createEditHistory(recipe),
        undoStack: [...undoStack, committedRecipe],
        redoStack: redoStack.slice(0, -1),
      };
    }
  }
}
