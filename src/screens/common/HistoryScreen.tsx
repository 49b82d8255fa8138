import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {IconPicture} from '../../components/IconPicture';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import {useAppNavigation} from '../routes';
import {QueryView} from './QueryView';
import type {QueryResult} from './useQuery';

interface Props<Entity> {
  title: string;
  query: QueryResult<Entity[]>;
  /** Its action goes back to the screen that creates the records. */
  emptyState: {icon: IconName; title: string; message: string; actionLabel: string};
  /** Receives at least one record. */
  children: (records: Entity[]) => ReactElement;
}

/** The frame of the practice and drill histories, with their loading, error and empty states. */
export function HistoryScreen<Entity>({title, query, emptyState, children}: Props<Entity>): ReactElement {
  const navigation = useAppNavigation();
  const {hasColumns} = useScreenLayout();
  const {icon, actionLabel, ...emptyTexts} = emptyState;
  const isEmpty = query.value?.length === 0;
  return (
    <Screen
      isScrollable={false}
      isFullWidth={hasColumns}
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={
        isEmpty && (
          <Button label={actionLabel} icon="play" fill="accent" size="large" onPress={navigation.goBack} />
        )
      }
    >
      <QueryView query={query}>
        {records =>
          isEmpty ? <EmptyState picture={<IconPicture icon={icon} />} {...emptyTexts} /> : children(records)
        }
      </QueryView>
    </Screen>
  );
}
