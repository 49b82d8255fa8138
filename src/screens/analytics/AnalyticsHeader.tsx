import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layoutStyles} from '../../components/layoutStyles';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import {spacing} from '../../theme/layout';
import {useAppNavigation} from '../routes';

/** The filters go below the title, or beside it on a phone in landscape. */
export function AnalyticsHeader({
  filterBar,
  actions,
}: {
  filterBar: ReactElement;
  actions: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const {hasColumns} = useScreenLayout();
  return (
    <View style={hasColumns ? styles.row : styles.stack}>
      <View style={hasColumns && styles.title}>
        <ScreenHeader title="Analytics" onBack={navigation.goBack} actions={actions} />
      </View>
      <View style={hasColumns && layoutStyles.fill}>{filterBar}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {paddingBottom: spacing.gap},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.section, paddingVertical: spacing.tiny},
  title: {width: '38%'},
});
