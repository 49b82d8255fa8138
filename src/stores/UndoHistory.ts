import {action, computed, makeObservable, observableRef} from 'mobx';

/** An observable immutable value with undo and redo. */
export class UndoHistory<Value> {
  value: Value;
  private undoStack: readonly Value[] = [];
  private redoStack: readonly Value[] = [];

  constructor(initialValue: Value) {
    this.value = initialValue;
    makeObservable<this, 'undoStack' | 'redoStack'>(this, {
      value: observableRef,
      undoStack: observableRef,
      redoStack: observableRef,
      canUndo: computed,
      canRedo: computed,
      pushValue: action,
      resetValue: action,
      undoChange: action,
      redoChange: action,
    });
  }

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.redoStack.length > 0;
  }

  /** Makes `value` current as one undoable step. Has no effect if it is the current value. */
  pushValue(value: Value): void {
    if (value === this.value) return;
    this.undoStack = [...this.undoStack, this.value];
    this.redoStack = [];
    this.value = value;
  }

  /** Makes `value` current and clears both stacks. */
  resetValue(value: Value): void {
    this.undoStack = [];
    this.redoStack = [];
    this.value = value;
  }

  undoChange(): void {
    const previousValue = this.undoStack.at(-1);
    if (previousValue === undefined) return;
    this.undoStack = this.undoStack.slice(0, -1);
    this.redoStack = [...this.redoStack, this.value];
    this.value = previousValue;
  }

  redoChange(): void {
    const nextValue = this.redoStack.at(-1);
    if (nextValue === undefined) return;
    this.redoStack = this.redoStack.slice(0, -1);
    this.undoStack = [...this.undoStack, this.value];
    this.value = nextValue;
  }
}
