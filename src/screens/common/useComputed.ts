import {compareStructural, computed} from 'mobx';

/**
 * Evaluates `computeValue` inside an observer component, which then renders only when the result changes structurally.
 * Use it for anything derived from a timer, whose time changes at every tick.
 */
export function useComputed<Value>(computeValue: () => Value): Value {
  return computed(computeValue, {equals: compareStructural}).get();
}
