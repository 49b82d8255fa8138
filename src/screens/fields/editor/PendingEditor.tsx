import type {ReactElement} from 'react';

import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {QueryView} from '../../common/QueryView';
import type {QueryResult} from '../../common/useQuery';
import {useAppNavigation} from '../../routes';

/** The editor's screen while `query` is loading or has failed. */
export function PendingEditor({query}: {query: QueryResult<unknown>}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Field Editor" onBack={navigation.goBack} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
