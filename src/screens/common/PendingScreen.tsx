import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAppNavigation} from '../routes';
import {QueryView} from './QueryView';
import type {QueryResult} from './useQuery';

/** Stands in for the screen named `title` while `query` is loading or has failed. */
export function PendingScreen({title, query}: {title: string; query: QueryResult<unknown>}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
