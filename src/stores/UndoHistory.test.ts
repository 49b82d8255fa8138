import {UndoHistory} from './UndoHistory';

let history;

beforeEach(() => {
  history = new UndoHistory('first');
  history.pushValue('second');
});

it('restores the previous value on undo', () => {
  history.undoChange();

  expect(history.value).toBe('first');
});

it('restores the undone value on redo', () => {
  history.undoChange();
  history.redoChange();

  expect(history.value).toBe('second');
});

it('clears the redo stack when a value is pushed', () => {
  history.undoChange();
  history.pushValue('third');

  expect(history.canRedo).toBe(false);
});

it('adds no step for the current value', () => {
  history.pushValue('second');
  history.undoChange();

  expect(history.canUndo).toBe(false);
});

it('has nothing to undo after a reset', () => {
  history.resetValue('third');

  expect(history.canUndo).toBe(false);
});
