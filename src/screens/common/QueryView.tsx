import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {ErrorState} from '../../components/ErrorState';
import {useAppTheme} from '../../theme/useAppTheme';
import type {QueryResult} from './useQuery';

/** Most queries finish sooner, and then no indicator appears. */
const INDICATOR_DELAY_MS = 300;

interface Props<Value> {
  query: QueryResult<Value>;
  children: (value: Value) => ReactNode;
}

/** Renders a query's loading and error states in the content area of a screen, and then its value. */
export function QueryView<Value>({query, children}: Props<Value>): ReactNode {
  const {colors} = useAppTheme();
  switch (query.status) {
    case 'loading':
      return (
        <Animated.View entering={FadeIn.delay(INDICATOR_DELAY_MS)} style={styles.loading}>
          <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
        </Animated.View>
      );
    case 'error':
      return (
        <ErrorState
          title="Could not load"
          message="Your data could not be read from this phone. Nothing was changed."
          onRetry={query.retryQuery}
        />
      );
    case 'ready':
      return children(query.value);
  }
}

const styles = StyleSheet.create({
  loading: {flex: 1, justifyContent: 'center'},
});
