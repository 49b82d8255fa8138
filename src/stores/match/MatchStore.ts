import {compareStructural, computed, makeObservable, reaction} from 'mobx';
import {v4 as createUuid} from 'uuid';

import type {MatchRepository} from '../../database/MatchRepository';
import type {MatchSetupRepository} from '../../database/MatchSetupRepository';
import {
  type DeckState,
  getMatch,
  getPhase,
  isBeforeFirstHorn,
  isDeckEnded,
} from '../../domain/match/deckState';
import {isActionAllowed, type MatchAction, type MatchCommand} from '../../domain/match/matchCommands';
import {listMatchCues} from '../../domain/match/matchCues';
import {summarizeMatch} from '../../domain/match/matchResult';
import {
  createDefaultSetup,
  fillDefaultTeamNames,
  listMatchIndexes,
  type MatchIndex,
  type MatchSetup,
} from '../../domain/match/matchSetup';
import {buildMatchTimeline, computeDeckState, type MatchTimeline} from '../../domain/match/matchTimeline';
import {undoCommand} from '../../domain/match/matchUndo';
import type {Clock} from '../../platform/Clock';
import type {SaveStore} from '../SaveStore';
import type {TapGuard} from '../TapGuard';
import type {Timer} from '../timer/Timer';
import type {TimerCoordinator} from '../timer/TimerCoordinator';
import {type FinishedMatch, MatchRecordWriter} from './MatchRecordWriter';

interface MatchRun {
  /** The ids of the MatchRecords, indexed by MatchIndex. */
  matchIds: [string, string];
  startedAt: number;
  setup: MatchSetup;
  commands: readonly MatchCommand[];
}

interface Dependencies {
  clock: Clock;
  saveStore: SaveStore;
  tapGuard: TapGuard;
  timerCoordinator: TimerCoordinator;
  matchRepository: MatchRepository;
  matchSetupRepository: MatchSetupRepository;
}

/** The current match or split deck. Its run stays in memory after the end, until its summary is closed. */
export class MatchStore {
  private readonly timer: Timer<MatchRun>;

  constructor(private readonly dependencies: Dependencies) {
    const recordWriter = new MatchRecordWriter(dependencies.matchRepository, dependencies.clock);
    this.timer = dependencies.timerCoordinator.createTimer<MatchRun>('match', {
      listCues: (_run, fromMs, toMs) => listMatchCues(this.timeline, fromMs, toMs),
      isFinished: () => isDeckEnded(this.deck),
      interruptRun: () =>
        listMatchIndexes(this.setup).forEach(matchIndex => this.sendAction({type: 'endMatch', matchIndex})),
      discardPendingWrites: () => recordWriter.discardStagedMatches(),
      deletesSnapshotOnFinish: true,
      wrapWrite: writeSnapshot => {
        this.timer.run?.matchIds.forEach((matchId, index) =>
          recordWriter.stageMatch(matchId, this.finishedMatches[index] ?? null),
        );
        return recordWriter.commitStagedMatches(writeSnapshot);
      },
    });
    makeObservable(this, {
      status: computed,
      timeline: computed,
      setup: computed,
      deck: computed,
      finishedMatches: computed({equals: compareStructural}),
    });
    // A clock can end a match without a command.
    reaction(
      () => this.finishedMatches.filter(Boolean).length,
      finishedCount => finishedCount > 0 && this.timer.saveSnapshot(),
    );
    // An expiring clock replaces the controls: a late tap on "Pause" would land on "Go to 10 seconds".
    reaction(
      () => getPhase(this.deck) === 'live',
      isLive => !isLive && dependencies.tapGuard.blockTaps(),
    );
    // Undo on a summary that outlived the start of another timer would make two timers run.
    reaction(
      () => dependencies.timerCoordinator.runningTimer,
      runningTimer => runningTimer && this.closeSummary(),
    );
  }

  get status(): 'idle' | 'running' | 'ended' {
    if (this.timer.run === null) return 'idle';
    return this.timer.isRunning ? 'running' : 'ended';
  }

  /** The default setup while idle. */
  get setup(): MatchSetup {
    return this.timer.run?.setup ?? createDefaultSetup();
  }

  get timeline(): MatchTimeline {
    return buildMatchTimeline(this.setup, this.timer.run?.commands ?? []);
  }

  /** Changes at every tick. Components observe values derived from it, never the deck itself. */
  get deck(): DeckState {
    return computeDeckState(this.timeline, this.timer.elapsedMs);
  }

  /** Indexed by MatchIndex; null for a match that continues. */
  get finishedMatches(): (FinishedMatch | null)[] {
    const {run} = this.timer;
    if (!run) return [];
    return listMatchIndexes(run.setup).map(matchIndex => {
      const summary = summarizeMatch(run.setup, matchIndex, getMatch(this.deck, matchIndex));
      return summary && {...summary, id: run.matchIds[matchIndex], startedAt: run.startedAt};
    });
  }

  /** Returns null unless `matchId` belongs to the current run. */
  findMatchIndex(matchId: string): MatchIndex | null {
    return (
      listMatchIndexes(this.setup).find(matchIndex => this.timer.run?.matchIds[matchIndex] === matchId) ??
      null
    );
  }

  startMatch(enteredSetup: MatchSetup): void {
    const setup = fillDefaultTeamNames(enteredSetup);
    this.timer.startRun({
      matchIds: [createUuid(), createUuid()],
      startedAt: this.dependencies.clock.getWallTimeMs(),
      setup,
      commands: [],
    });
    this.saveLastSetup(setup);
  }

  /** Stores the setup that Home offers. */
  saveLastSetup(setup: MatchSetup): void {
    const {saveStore, matchSetupRepository} = this.dependencies;
    saveStore.attemptSave(this, () => matchSetupRepository.saveLastSetup(fillDefaultTeamNames(setup)));
  }

  /** Ignores an action that the current phase does not allow. */
  sendAction(action: MatchAction): void {
    this.timer.updateRun((run, elapsedMs) =>
      isActionAllowed(run.setup, this.deck, action)
        ? {...run, commands: [...run.commands, {...action, elapsedMs}]}
        : run,
    );
  }

  undoCommand(): void {
    this.timer.updateRun(run => ({...run, commands: undoCommand(this.timeline, this.deck)}));
  }

  /** Discards the match without a record. Has no effect after the first horn. */
  cancelMatch(): void {
    this.timer.updateElapsedTime();
    if (isBeforeFirstHorn(this.deck)) this.timer.discardRun();
  }

  /** Makes the result final. Has no effect while a match is running. */
  closeSummary(): void {
    if (this.status === 'ended') this.timer.discardRun();
  }
}
