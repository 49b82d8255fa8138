import {prepareSave, type WriteOperation} from '../../src/database/operations';
import {practicePointsTable} from '../../src/database/tables/practiceTables';
import {EMPTY_POINT_DRAFT, type Outcome} from '../../src/domain/practice/practicePoint';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time/duration';
import {toLocalDate} from '../../src/domain/time/localDate';
import {type DatasetOptions, DAY_MS, LARGE_RECORD_COUNT, pickRandomItem} from './dataset';

const SAMPLE_POINT_COUNT = 168;
const POINTS_PER_DAY = 14;
const DAYS_BETWEEN_PRACTICES = 4;
const NEUTRAL_PROBABILITY = 0.08;
/** How much lower the win probability is at the start of the dataset than at its end. */
const WIN_PROBABILITY_GAIN = 0.35;

const BREAKOUTS = [
  {tags: ['D1', 'Tower', 'Home', 'Can', 'S1'], winProbability: 0.92},
  {tags: ['D Corner', 'Tower', 'Home', 'God', 'S1'], winProbability: 0.6},
  {tags: ['D1', 'Home', 'Home', 'Can', 'God'], winProbability: 0.8},
  {tags: ['D1', 'Brick', 'Home', 'Can', 'God'], winProbability: 0.85},
  {tags: ['D2', 'Temple', 'Home', 'Can', 'S Corner'], winProbability: 0.65},
];

const NOTES: Record<Outcome, string[]> = {
  won: ['Snake off the break', 'Two kills on the break', 'Up the middle', 'Closed on the wire', ''],
  lost: ['Lost the corner early', 'Late on the lane', 'Bunkered at the fifty', ''],
  neutral: ['Reset, marker down', 'False start'],
};

function pickOutcome(winProbability: number, getRandom: () => number): Outcome {
  if (getRandom() < NEUTRAL_PROBABILITY) return 'neutral';
  return getRandom() < 1 - winProbability ? 'lost' : 'won';
}

export function preparePracticeRecords({size, nowMs, getRandom}: DatasetOptions): WriteOperation[] {
  const pointCount = size === 'large' ? LARGE_RECORD_COUNT : SAMPLE_POINT_COUNT;
  return Array.from({length: pointCount}, (_, index) => {
    const ageInDays = Math.floor(index / POINTS_PER_DAY) * DAYS_BETWEEN_PRACTICES;
    const createdAt = nowMs - ageInDays * DAY_MS - ((index % POINTS_PER_DAY) + 1) * 6 * MINUTE_MS;
    const {tags, winProbability} = pickRandomItem(BREAKOUTS, getRandom);
    const outcome = pickOutcome(winProbability - (WIN_PROBABILITY_GAIN * index) / pointCount, getRandom);
    return prepareSave(practicePointsTable, {
      id: `sample-practice-point-${index}`,
      sessionDate: toLocalDate(createdAt),
      durationMs: Math.round((22 + getRandom() * 62) * SECOND_MS),
      outcome,
      notes: NOTES[outcome][index % NOTES[outcome].length] ?? '',
      breakoutTags: outcome === 'neutral' ? EMPTY_POINT_DRAFT.breakoutTags : tags,
      createdAt,
      updatedAt: createdAt,
    });
  });
}
