import { createEditHistory, reduceEditHistory, type EditAction } from './EditHistory';
import { createDefaultRecipe } from './EditRecipe';

const defaultRecipe = createDefaultRecipe(60_000);
const SET_VOLUME: EditAction = { type: 'commit', changes: { volume: 0.5 } };
const SET_SPEED: EditAction = { type: 'commit', changes: { speed: 2 } };
const UNDO: EditAction = { type: 'undo' };
const REDO: EditAction = { type: 'redo' };

function applyActions(...actions: EditAction[]) {
  return actions.reduce(reduceEditHistory, createEditHistory(defaultRecipe));
}

test('undo reverts only the last change', () => {
  expect(applyActions(SET_VOLUME, SET_SPEED, UNDO).recipe).toMatchObject({ volume: 0.5, speed: 1 });
});

test('redo restores changes in their original order', () => {
  const history = applyActions(SET_VOLUME, SET_SPEED, UNDO, UNDO, REDO);

  expect(history.recipe).toMatchObject({ volume: 0.5, speed: 1 });
});

test('a new change clears the redo stack', () => {
  expect(applyActions(SET_VOLUME, UNDO, SET_SPEED).redoStack).toEqual([]);
});

test('a drag is one undo step', () => {
  const history = applyActions(
    { type: 'preview', changes: { volume: 0.9 } },
    { type: 'preview', changes: { volume: 0.7 } },
    SET_VOLUME,
  );

  expect(history.undoStack).toEqual([defaultRecipe]);
});

test('a drag that ends at its start value is no undo step', () => {
  const history = applyActions(
    { type: 'preview', changes: { volume: 0.9 } },
    { type: 'commit', changes: { volume: 1 } },
  );

  expect(history.undoStack).toEqual([]);
});

test('moving a cut is an undo step', () => {
  const history = applyActions(
    { type: 'commit', changes: { cuts: [{ startMs: 0, endMs: 1000 }] } },
    { type: 'commit', changes: { cuts: [{ startMs: 0, endMs: 2000 }] } },
  );

  expect(history.undoStack).toHaveLength(2);
});
