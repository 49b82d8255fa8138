import {action, compareStructural, computed, makeObservable, observableRef, reaction} from 'mobx';
import {v4 as createUuid} from 'uuid';

import type {FieldLayout} from '../../domain/field/fieldLayout';
import {getRevisionTime} from '../../domain/reviseRecord';
import {isEntryEmpty, type PointEntry} from '../../domain/scouting/pointDraft';
import {createMarkedPoint, type MarkedPoint, type PointResult} from '../../domain/scouting/scoutPoint';
import type {Clock} from '../../platform/Clock';
import type {SaveStore} from '../SaveStore';
import {type BoardData, type BoardRepositories, loadBoardData} from './loadBoardData';
import {PointEditor} from './PointEditor';

type BoardSheet = 'gameSwitcher' | 'eliminationGap';

interface Dependencies extends BoardRepositories {
  clock: Clock;
  saveStore: SaveStore;
}

/** The point on the Scout Board: it loads the point, keeps its draft and saves it. */
export class ScoutBoardStore {
  data: BoardData;
  editor: PointEditor;
  /** The number of the point that was saved to reach the current one, if any. */
  lastSavedNumber: number | null = null;
  /** Kept here, because a rotation remounts the controls that open a sheet. */
  activeSheet: BoardSheet | null = null;
  private isSaving = false;

  constructor(
    private readonly dependencies: Dependencies,
    data: BoardData,
  ) {
    this.data = data;
    this.editor = new PointEditor(data.event.layout, data.initialEntry);
    makeObservable<this, 'showPoint' | 'markSaved'>(this, {
      data: observableRef,
      editor: observableRef,
      lastSavedNumber: observableRef,
      activeSheet: observableRef,
      hasUnsavedChanges: computed,
      isJustSaved: computed,
      setActiveSheet: action,
      setLayout: action,
      showPoint: action,
      markSaved: action,
    });
  }

  get hasUnsavedChanges(): boolean {
    const {savedEntry} = this.data;
    const {entry} = this.editor;
    return savedEntry ? !compareStructural(entry, savedEntry) : !isEntryEmpty(entry);
  }

  /** True from "Save and next point" until the first edit of the next point. */
  get isJustSaved(): boolean {
    return this.lastSavedNumber !== null && !this.editor.history.canUndo && isEntryEmpty(this.editor.entry);
  }

  setActiveSheet(sheet: BoardSheet | null): void {
    this.activeSheet = sheet;
  }

  /** Continues the current point on the event's corrected layout. */
  setLayout(layout: FieldLayout): void {
    if (!compareStructural(layout, this.editor.layout)) this.editor = this.editor.copyWithLayout(layout);
  }

  /** Stores the draft after each edit, until the returned function is called. */
  startAutosave(): () => void {
    const {saveStore} = this.dependencies;
    const disposeReaction = reaction(
      () => this.editor.entry,
      () => saveStore.attemptSave(this, () => this.writeDraft()),
    );
    return () => {
      disposeReaction();
      saveStore.clearFailure(this);
    };
  }

  /** Resolves to false, with a warning, if the entry has no result. A rejection leaves the board unchanged. */
  async savePoint(): Promise<boolean> {
    const {entry} = this.editor;
    if (entry.result === null) {
      this.editor.showWarning('Choose Won, Lost or No point before you save.');
      return false;
    }
    const point = this.buildPoint(entry.result);
    this.isSaving = true;
    try {
      await this.dependencies.pointRepository.savePoint(point, this.data.address);
    } finally {
      this.isSaving = false;
    }
    this.dependencies.saveStore.clearFailure(this);
    this.markSaved(point, entry);
    return true;
  }

  /** Opens the next point of a game of the same event. An unsaved entry stays behind as a draft. */
  async openNextPoint(gameId: string): Promise<void> {
    if (this.hasUnsavedChanges) await this.writeDraft();
    this.showPoint(await loadBoardData(this.dependencies, {gameId, pointId: null}));
  }

  discardDraft(): Promise<void> {
    const {saveStore, pointDraftRepository} = this.dependencies;
    const {address} = this.data;
    return saveStore.attemptSave(address, () => pointDraftRepository.deleteDraft(address));
  }

  private async writeDraft(): Promise<void> {
    // A draft queued behind the save would outlive it, and reappear as a copy of the saved point.
    if (this.isSaving) return;
    const {pointDraftRepository} = this.dependencies;
    const {address} = this.data;
    await (this.hasUnsavedChanges
      ? pointDraftRepository.saveDraft({...address, entry: this.editor.entry})
      : pointDraftRepository.deleteDraft(address));
  }

  private buildPoint(result: PointResult): MarkedPoint {
    const {game, savedPoint, pointNumber} = this.data;
    // With a later `updatedAt`, an unedited point would outrank another scout's edit in an import.
    if (savedPoint && !this.hasUnsavedChanges) return savedPoint;
    const nowMs = this.dependencies.clock.getWallTimeMs();
    const point = savedPoint
      ? {...savedPoint, result, updatedAt: getRevisionTime(savedPoint, nowMs)}
      : {
          id: createUuid(),
          eventId: game.eventId,
          gameId: game.id,
          number: pointNumber,
          result,
          createdAt: nowMs,
          updatedAt: nowMs,
        };
    return createMarkedPoint(point, this.editor.entry, createUuid);
  }

  /** From here on, a repeated save replaces `savedPoint` instead of adding another point. */
  private markSaved(savedPoint: MarkedPoint, savedEntry: PointEntry): void {
    this.lastSavedNumber = savedPoint.number;
    this.data = {
      ...this.data,
      savedPoint,
      savedEntry,
      address: {gameId: savedPoint.gameId, pointId: savedPoint.id},
    };
  }

  private showPoint(data: BoardData): void {
    if (data.game.id !== this.data.game.id) this.lastSavedNumber = null;
    this.data = data;
    this.activeSheet = null;
    // The event is unchanged, and the same layout object spares the field's layers a render.
    this.editor = new PointEditor(this.editor.layout, data.initialEntry);
  }
}
