import {type DependencyList, useEffect, useState} from 'react';
import type {Observable} from 'rxjs';

export type QueryResult<Value> =
  | {status: 'loading'; value?: undefined}
  | {status: 'error'; value?: undefined; retryQuery: () => void}
  | {status: 'ready'; value: Value};

/** Subscribes to a repository's observable. When `dependencies` change, the last result stays until the next arrives. */
export function useQuery<Value>(
  observeValue: () => Observable<Value>,
  dependencies: DependencyList,
): QueryResult<Value> {
  const [result, setResult] = useState<QueryResult<Value>>({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const subscription = observeValue().subscribe({
      next: value => setResult({status: 'ready', value}),
      error: () => setResult({status: 'error', retryQuery: () => setAttemptCount(count => count + 1)}),
    });
    return () => subscription.unsubscribe();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule checks `dependencies` at each call site
  }, [attemptCount, ...dependencies]);

  return result;
}
