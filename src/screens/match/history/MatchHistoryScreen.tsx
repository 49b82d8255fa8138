import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconPicture} from '../../../components/IconPicture';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SectionHeader} from '../../../components/SectionHeader';
import {SwipeToDelete} from '../../../components/SwipeToDelete';
import type {MatchRecord} from '../../../domain/match/matchRecord';
import {formatRelativeDate, toLocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import {radius, spacing} from '../../../theme/layout';
import {QueryView} from '../../common/QueryView';
import {useQuery} from '../../common/useQuery';
import {useToday} from '../../common/useToday';
import {type ScreenProps, useAppNavigation} from '../../routes';
import {useMatchDeletion} from '../useMatchDeletion';
import {MatchCard} from './MatchCard';

const PAGE_SIZE = 100;

export function MatchHistoryScreen({navigation}: ScreenProps<'MatchHistory'>): ReactElement {
  const {matchRepository} = useServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useQuery(() => matchRepository.observeMatches(limit), [matchRepository, limit]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Match history" onBack={navigation.goBack} />}
      footer={
        query.value?.length === 0 && (
          <Button
            label="Set up a match"
            icon="plus"
            fill="accent"
            size="large"
            onPress={() => navigation.popTo('MatchSetup')}
          />
        )
      }
    >
      <QueryView query={query}>
        {records =>
          records.length === 0 ? (
            <EmptyState
              picture={<IconPicture icon="trophy" />}
              title="No matches yet"
              message="Every match you finish is kept here, point by point."
            />
          ) : (
            <MatchList records={records} onEndReached={() => setLimit(records.length + PAGE_SIZE)} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function MatchList({
  records,
  onEndReached,
}: {
  records: MatchRecord[];
  onEndReached: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const deleteMatch = useMatchDeletion();
  const today = useToday();

  function renderRecord({item: record, index}: {item: MatchRecord; index: number}): ReactElement {
    const date = toLocalDate(record.startedAt);
    const previousRecord = records[index - 1];
    const isFirstOfDate = !previousRecord || toLocalDate(previousRecord.startedAt) !== date;
    return (
      <View style={styles.item}>
        {isFirstOfDate && <SectionHeader title={formatRelativeDate(date, today)} />}
        <SwipeToDelete borderRadius={radius.card} onDelete={() => deleteMatch(record)}>
          <MatchCard
            record={record}
            onPress={() => navigation.navigate('MatchSummary', {matchId: record.id})}
          />
        </SwipeToDelete>
      </View>
    );
  }

  return (
    <FlashList
      data={records}
      keyExtractor={record => record.id}
      renderItem={renderRecord}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}

const styles = StyleSheet.create({
  item: {gap: spacing.small, paddingBottom: spacing.small},
});
