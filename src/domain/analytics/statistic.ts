import type {ResolvedPoint} from './resolveEvent';

export interface Ratio {
  count: number;
  total: number;
}

/** One row of an analytics card. */
export interface Statistic extends Ratio {
  label: string;
  /** The points behind the figure, each once. */
  points: readonly ResolvedPoint[];
}

/** Something that is counted, such as a bunker or a whole breakout. Equal subjects have equal keys. */
export interface Subject {
  key: string;
  label: string;
}

export interface SubjectStatistic<Counted extends Subject> extends Statistic {
  subject: Counted;
  points: ResolvedPoint[];
}

/** Returns 0 when `total` is 0. */
export function getRate({count, total}: Ratio): number {
  return total === 0 ? 0 : count / total;
}

/** Compares by code unit, which gives the same order on every phone. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Highest count first, then the largest sample. Name and key break ties, so the order of points has no effect. */
function compareByCount(first: SubjectStatistic<Subject>, second: SubjectStatistic<Subject>): number {
  return (
    second.count - first.count ||
    second.total - first.total ||
    compareText(first.label, second.label) ||
    compareText(first.subject.key, second.subject.key)
  );
}

/** Counts observations per subject. The observations of one point must be added consecutively. */
export class SubjectCounter<Counted extends Subject> {
  private readonly statistics = new Map<string, SubjectStatistic<Counted>>();

  /** `listedSubjects` get a row even without an observation. */
  constructor(listedSubjects: readonly Counted[] = []) {
    for (const subject of listedSubjects) this.createStatistic(subject);
  }

  /** Increments the subject's `total`, and its `count` if `isCounted`. */
  addObservation(subject: Counted, point: ResolvedPoint, isCounted = true): void {
    const statistic = this.statistics.get(subject.key) ?? this.createStatistic(subject);
    statistic.total++;
    if (isCounted) statistic.count++;
    if (statistic.points[statistic.points.length - 1] !== point) statistic.points.push(point);
  }

  /** Counted observations ÷ observations of the subject, sorted by that rate and then by the larger sample. */
  listRates(order: 'ascending' | 'descending'): SubjectStatistic<Counted>[] {
    const sign = order === 'ascending' ? 1 : -1;
    return [...this.statistics.values()].sort(
      (first, second) => sign * (getRate(first) - getRate(second)) || compareByCount(first, second),
    );
  }

  /** Counted observations ÷ those of all subjects, highest count first. */
  listShares(): SubjectStatistic<Counted>[] {
    const statistics = [...this.statistics.values()];
    const total = statistics.reduce((sum, statistic) => sum + statistic.count, 0);
    return statistics.map(statistic => ({...statistic, total})).sort(compareByCount);
  }

  /** Points with at least one observation ÷ `pointCount`, highest count first. */
  listFrequencies(pointCount: number): SubjectStatistic<Counted>[] {
    return [...this.statistics.values()]
      .map(statistic => ({...statistic, count: statistic.points.length, total: pointCount}))
      .sort(compareByCount);
  }

  private createStatistic(subject: Counted): SubjectStatistic<Counted> {
    const statistic = {subject, label: subject.label, count: 0, total: 0, points: []};
    this.statistics.set(subject.key, statistic);
    return statistic;
  }
}
