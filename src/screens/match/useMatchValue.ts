import {type DeckPhase, type DeckState, getMatch, getPhase} from '../../domain/match/deckState';
import type {MatchSetup, TeamNames} from '../../domain/match/matchSetup';
import type {MatchState} from '../../domain/match/matchState';
import {useServices} from '../../services/ServicesContext';
import {useComputed} from '../common/useComputed';

export interface MatchContext {
  setup: MatchSetup;
  deck: DeckState;
  phase: DeckPhase;
  /** The active match. */
  match: MatchState;
  /** The teams of the active match. */
  teamNames: TeamNames;
}

/** Selects a value from the current match. The calling observer renders only when that value changes. */
export function useMatchValue<Value>(selectValue: (context: MatchContext) => Value): Value {
  const {matchStore} = useServices();
  return useComputed(() => {
    const {setup, deck} = matchStore;
    return selectValue({
      setup,
      deck,
      phase: getPhase(deck),
      match: getMatch(deck),
      teamNames: setup.teamNames[deck.activeIndex],
    });
  });
}
