import {action, compareStructural, makeObservable, observableRef} from 'mobx';

import type {FieldLayout} from '../../domain/field/fieldLayout';
import {getDistance} from '../../domain/field/geometry';
import type {FieldDrag, FieldTouch} from '../../domain/field/hitTesting';
import {type FieldProjection, toViewPoint} from '../../domain/field/projection';
import {
  type BoardChange,
  type BoardMode,
  type Drop,
  MODE_RULES,
  rejectGesture,
  type Selection,
} from '../../domain/scouting/boardModes';
import {applyTap, type BoardView, findNearestMarker} from '../../domain/scouting/boardTaps';
import {copyBreakout} from '../../domain/scouting/entryEdits';
import {dropMissingReferences} from '../../domain/scouting/itemReferences';
import {createPointMirror} from '../../domain/scouting/mirrorPoint';
import {createEmptyEntry, type PointEntry} from '../../domain/scouting/pointDraft';
import type {PointMarks} from '../../domain/scouting/scoutPoint';
import {UndoHistory} from '../UndoHistory';

const MAX_TAP_SLIDE_PT = 28;

/** The editing state of one point: its entry with undo, the mode, the selection and the drag. It stores nothing. */
export class PointEditor {
  mode: BoardMode = 'position';
  selection: Selection | null = null;
  warning: string | null = null;
  /** Where the current drag would end. It is the only observable that a finger's move changes. */
  pendingDrop: Drop | null = null;
  readonly history: UndoHistory<PointEntry>;

  constructor(
    readonly layout: FieldLayout,
    initialEntry: PointEntry,
  ) {
    this.history = new UndoHistory(initialEntry);
    makeObservable<this, 'applyChange' | 'setPendingDrop'>(this, {
      mode: observableRef,
      selection: observableRef,
      warning: observableRef,
      pendingDrop: observableRef,
      setMode: action,
      clearEntry: action,
      undoChange: action,
      redoChange: action,
      applyChange: action,
      setPendingDrop: action,
    });
  }

  get entry(): PointEntry {
    return this.history.value;
  }

  setMode(mode: BoardMode): void {
    this.mode = mode;
    this.clearSelection();
  }

  handleTap(touch: FieldTouch, projection: FieldProjection): void {
    this.applyChange(applyTap(this.getView(projection), touch));
  }

  /** Returns null unless `startTouch` is on a player. */
  startDrag(startTouch: FieldTouch, projection: FieldProjection): FieldDrag | null {
    const player = findNearestMarker(this.getView(projection), startTouch)?.player;
    if (!player) return null;
    const rules = MODE_RULES[this.mode];
    const toDrop = (touch: FieldTouch): Drop => ({
      player,
      position: touch.position,
      target: rules.findTarget(this.layout, touch, player),
    });
    return {
      onMove: touch => this.setPendingDrop(toDrop(touch)),
      onEnd: touch => {
        this.setPendingDrop(null);
        // A second finger can remove or change the player during the drag.
        if (this.entry.players.includes(player)) this.applyChange(rules.applyDrop(this.entry, toDrop(touch)));
      },
      onCancel: () => this.setPendingDrop(null),
    };
  }

  /** For a drag that starts on no player. A tap in gloves often slides, so a short drag counts as a tap. */
  startUntargetedDrag(startTouch: FieldTouch, projection: FieldProjection): FieldDrag {
    const start = toViewPoint(projection, startTouch.position);
    return {
      onEnd: ({position}) => {
        const isTap = getDistance(start, toViewPoint(projection, position)) <= MAX_TAP_SLIDE_PT;
        if (isTap) this.handleTap(startTouch, projection);
        else this.showWarning('Nothing added. Start a drag on a numbered player.');
      },
    };
  }

  /** Returns an editor that continues on `layout`. It has no undo history, which may refer to deleted items. */
  copyWithLayout(layout: FieldLayout): PointEditor {
    const editor = new PointEditor(layout, dropMissingReferences(layout, this.entry));
    editor.setMode(this.mode);
    editor.setEntry(editor.entry, this.selection);
    return editor;
  }

  /** Makes `entry` current as one undoable step. */
  setEntry(entry: PointEntry, selection: Selection | null = null): void {
    this.applyChange({entry, selection});
  }

  switchSide(): void {
    this.setEntry(createPointMirror(this.layout)(this.entry));
  }

  repeatBreakout(source: PointMarks): void {
    this.setEntry(copyBreakout(this.layout, this.entry, source));
  }

  clearEntry(): void {
    this.mode = 'position';
    this.setEntry(createEmptyEntry(this.entry.side));
  }

  undoChange(): void {
    this.history.undoChange();
    this.clearSelection();
  }

  redoChange(): void {
    this.history.redoChange();
    this.clearSelection();
  }

  showWarning(warning: string): void {
    this.applyChange(rejectGesture(this.entry, warning));
  }

  private clearSelection(): void {
    this.applyChange({entry: this.entry, selection: null});
  }

  private getView(projection: FieldProjection): BoardView {
    const {layout, mode, entry, selection} = this;
    return {layout, projection, mode, entry, selection};
  }

  private applyChange({entry, selection, warning}: BoardChange): void {
    if (!compareStructural(entry, this.entry)) this.history.pushValue(entry);
    this.selection = selection;
    this.warning = warning ?? null;
  }

  private setPendingDrop(drop: Drop | null): void {
    this.pendingDrop = drop;
  }
}
