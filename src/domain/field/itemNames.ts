import {groupBy} from '../groupBy';
import {normalizeName} from '../text/names';
import {
  type Bunker,
  type BunkerShape,
  type FieldLayout,
  type FieldPosition,
  getItemKind,
  type ItemKind,
  type LayoutItem,
  listItems,
} from './fieldLayout';
import {METERS_PER_FOOT} from './fieldSize';
import {CENTER_LINE_X} from './mirroring';

const HOME_MAX_DEPTH_METERS = 25 * METERS_PER_FOOT;
const HOME_MAX_OFFSET_METERS = 8 * METERS_PER_FOOT;

const BASE_NAMES: Record<BunkerShape, string> = {
  snakeBeam: 'Snake',
  mediumDorito: 'Dorito',
  smallDorito: 'Dorito',
  cake: 'Cake',
  can: 'Can',
  tree: 'Tree',
  temple: 'Temple',
  mayaTemple: 'Maya',
  brick: 'Brick',
  giantBrick: 'Brick',
  wing: 'Wing',
  giantWing: 'Wing',
  miniW: 'Mini W',
  giantPlus: 'Plus',
};

const COMMON_NAMES: Record<ItemKind, readonly string[]> = {
  bunker: ['Home', 'God', 'Snake Corner', 'Dorito Corner', 'Tower', 'Insert'],
  gap: ['Snake gap', 'Dorito gap', 'Centre gap', 'Corner gap'],
  zone: ['Snake side', 'Centre', 'Dorito side'],
};

type NamedValues = readonly {name: string}[];

function isNameFree(name: string, others: NamedValues): boolean {
  return !others.some(other => normalizeName(other.name) === normalizeName(name));
}

/** Appends the lowest number from `firstNumber` that makes `baseName` differ from every name in `others`. */
export function createNumberedName(baseName: string, others: NamedValues, firstNumber = 1): string {
  const usedNames = new Set(others.map(other => normalizeName(other.name)));
  let number = firstNumber;
  while (usedNames.has(normalizeName(`${baseName} ${number}`))) number++;
  return `${baseName} ${number}`;
}

function createUniqueName(name: string, others: NamedValues): string {
  return isNameFree(name, others) ? name : createNumberedName(name, others, 2);
}

/** Returns "Crossfire copy", then "Crossfire copy 2". */
export function createCopyName(name: string, others: NamedValues): string {
  return createUniqueName(`${name.replace(/ copy( \d+)?$/, '')} copy`, others);
}

/** Returns "Snake 1 gap" for a gap that starts at the bunker "Snake 1", or "Gap 1" if `startBunker` is null. */
export function createGapName(layout: FieldLayout, startBunker: Bunker | null): string {
  return startBunker
    ? createUniqueName(`${startBunker.name} gap`, layout.gaps)
    : createNumberedName('Gap', layout.gaps);
}

/** Names a bunker as players call it: "Home" before a start station, "Snake 50" on the center line, else "Snake 1". */
export function createBunkerName(layout: FieldLayout, shape: BunkerShape, {x, y}: FieldPosition): string {
  const isAtStartStation =
    Math.min(x, 1 - x) * layout.length <= HOME_MAX_DEPTH_METERS &&
    Math.abs(y - 0.5) * layout.width <= HOME_MAX_OFFSET_METERS;
  const centerLineName = `${BASE_NAMES[shape]} 50`;
  if (isAtStartStation && isNameFree('Home', layout.bunkers)) return 'Home';
  if (x === CENTER_LINE_X && isNameFree(centerLineName, layout.bunkers)) return centerLineName;
  return createNumberedName(BASE_NAMES[shape], layout.bunkers);
}

/** Returns the common names for the kind of `item` that `layout` does not use yet. */
export function listNameSuggestions(layout: FieldLayout, item: LayoutItem): string[] {
  return COMMON_NAMES[getItemKind(item)].filter(name => isNameFree(name, listItems(layout)));
}

/** Returns the items that share a name with another of their kind. An item and its own mirror are not duplicates. */
export function listDuplicateItems(layout: FieldLayout): LayoutItem[] {
  const groups = groupBy(listItems(layout), item => `${getItemKind(item)} ${normalizeName(item.name)}`);
  return [...groups.values()]
    .filter(items => new Set(items.map(item => item.mirrorOf ?? item.id)).size > 1)
    .flat();
}
