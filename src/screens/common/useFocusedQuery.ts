import {distinctUntilChanged, NEVER, Observable, switchMap} from 'rxjs';

import {useAppNavigation} from '../routes';
import {type QueryResult, useQuery} from './useQuery';

/**
 * Like `useQuery`, but paused while another screen covers this one, so that a write from the Scout Board
 * or the Field Editor does not reload the screens beneath it. `observeValue` must be memoized.
 */
export function useFocusedQuery<Value>(observeValue: () => Observable<Value>): QueryResult<Value> {
  const navigation = useAppNavigation();
  return useQuery(() => {
    const focusStates = new Observable<boolean>(subscriber => {
      subscriber.next(navigation.isFocused());
      subscriber.add(navigation.addListener('focus', () => subscriber.next(true)));
      subscriber.add(navigation.addListener('blur', () => subscriber.next(false)));
    });
    return focusStates.pipe(
      distinctUntilChanged(),
      switchMap(isFocused => (isFocused ? observeValue() : NEVER)),
    );
  }, [navigation, observeValue]);
}
