import {makeAutoObservable, observableRef} from 'mobx';
import {v4 as createUuid} from 'uuid';

import {
  type BunkerShape,
  type FieldLayout,
  type FieldPosition,
  type FieldSize,
  findItem,
  isBunker,
  type LayoutItem,
} from '../../domain/field/fieldLayout';
import {createZone, isDegenerate, setRotation, snapToCenterLine} from '../../domain/field/itemEdits';
import {listDuplicateItems} from '../../domain/field/itemNames';
import {deleteItem, hasAllItems, putItem} from '../../domain/field/layoutEdits';
import {createStandardZones} from '../../domain/field/standardZones';
import type {PickedImage} from '../../platform/FileAdapters';
import type {FieldDocument} from './FieldDocument';
import {TracedPicture} from './TracedPicture';

const ROTATION_STEP_DEG = 45;
const MIN_ZONE_CORNER_COUNT = 3;

export type EditorTool = 'select' | 'bunker' | 'gap' | 'zone' | 'picture';

/** The outcome of the last action, where it needs an explanation. */
export type EditorFeedback =
  'draftRestored' | 'itemLocked' | 'itemTooSmall' | 'duplicateNames' | 'noBunkers' | 'pictureUnreadable';

export class FieldEditorStore {
  tool: EditorTool;
  shape: BunkerShape = 'snakeBeam';
  isMirrorOn = true;
  feedback: EditorFeedback | null = null;
  /** The corners of the zone that is being tapped out. */
  zoneCorners: readonly FieldPosition[] = [];
  /** The item as it follows a drag. The layout changes only on release. */
  draggedItem: LayoutItem | null = null;
  picture: TracedPicture | null = null;
  private selectedId: string | null = null;

  /** No edit removes an item of `lockedItemIds`. */
  constructor(
    readonly fieldDocument: FieldDocument,
    private readonly lockedItemIds: ReadonlySet<string>,
  ) {
    this.tool = this.layout.bunkers.length === 0 ? 'bunker' : 'select';
    makeAutoObservable<this, 'lockedItemIds'>(
      this,
      {zoneCorners: observableRef, draggedItem: observableRef, lockedItemIds: false},
      {autoBind: true},
    );
  }

  get layout(): FieldLayout {
    return this.fieldDocument.field.layout;
  }

  get selectedItem(): LayoutItem | null {
    return findItem(this.layout, this.selectedId);
  }

  get duplicateItems(): LayoutItem[] {
    return listDuplicateItems(this.layout);
  }

  get hasUnsavedChanges(): boolean {
    return this.fieldDocument.isModified || this.zoneCorners.length > 0;
  }

  get canUndo(): boolean {
    return this.fieldDocument.history.canUndo || this.zoneCorners.length > 0;
  }

  get canFinishZone(): boolean {
    return this.zoneCorners.length >= MIN_ZONE_CORNER_COUNT;
  }

  selectTool(tool: EditorTool): void {
    this.finishZone();
    this.selectItem(null);
    this.tool = tool;
  }

  selectShape(shape: BunkerShape): void {
    this.selectTool('bunker');
    this.shape = shape;
  }

  selectItem(item: LayoutItem | null): void {
    this.selectedId = item?.id ?? null;
    this.feedback = null;
  }

  /** Clears the selection, whose controls share their row with the message. */
  showFeedback(feedback: EditorFeedback): void {
    this.selectedId = null;
    this.feedback = feedback;
  }

  toggleMirror(): void {
    this.isMirrorOn = !this.isMirrorOn;
  }

  setDraggedItem(item: LayoutItem | null): void {
    this.draggedItem = item;
  }

  /** Adds or replaces `item` as one undoable step, and selects it. */
  commitItem(item: LayoutItem): void {
    this.draggedItem = null;
    this.selectItem(item);
    if (isDegenerate(this.layout, item)) this.showFeedback('itemTooSmall');
    else
      this.commitLayout(putItem(this.layout, item, {isMirrorOn: this.isMirrorOn, newMirrorId: createUuid()}));
  }

  rotateSelection(): void {
    const item = this.selectedItem;
    if (item && isBunker(item)) this.commitItem(setRotation(item, item.rotationDeg + ROTATION_STEP_DEG));
  }

  deleteSelection(): void {
    if (this.selectedItem) this.commitLayout(deleteItem(this.layout, this.selectedItem, this.isMirrorOn));
  }

  /** Items keep their field coordinates, and bunkers their true size. */
  resizeField(size: Partial<FieldSize>): void {
    this.commitLayout({...this.layout, ...size});
  }

  addStandardZones(): void {
    const zones = createStandardZones(this.layout.bunkers, () => createUuid());
    this.commitLayout({...this.layout, zones: [...this.layout.zones, ...zones]});
  }

  addZoneCorner(position: FieldPosition): void {
    this.selectItem(null);
    this.zoneCorners = [...this.zoneCorners, snapToCenterLine(this.layout, position)];
  }

  /** Turns the tapped corners into a zone, or drops them if there are too few. */
  finishZone(): void {
    if (this.canFinishZone) this.commitItem(createZone(this.layout, createUuid(), this.zoneCorners));
    this.zoneCorners = [];
  }

  undoChange(): void {
    this.feedback = null;
    if (this.zoneCorners.length > 0) this.zoneCorners = this.zoneCorners.slice(0, -1);
    else this.fieldDocument.history.undoChange();
  }

  redoChange(): void {
    this.feedback = null;
    this.fieldDocument.history.redoChange();
  }

  /** Null removes the picture. */
  setPicture(image: PickedImage | null): void {
    this.picture = image && new TracedPicture(image, this.layout);
    this.selectTool(image ? 'picture' : 'bunker');
  }

  /** Finishes an open zone, and returns whether the field can be saved. If not, `feedback` gives the reason. */
  validateField(): boolean {
    this.finishZone();
    const hasBunkers = this.layout.bunkers.length > 0;
    if (hasBunkers && this.duplicateItems.length === 0) return true;
    this.selectTool(hasBunkers ? 'select' : 'bunker');
    this.showFeedback(hasBunkers ? 'duplicateNames' : 'noBunkers');
    return false;
  }

  private commitLayout(layout: FieldLayout): void {
    if (hasAllItems(layout, this.lockedItemIds)) this.fieldDocument.updateField({layout});
    else this.showFeedback('itemLocked');
  }
}
