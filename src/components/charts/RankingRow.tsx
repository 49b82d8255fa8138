import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/layout';
import {AppText} from '../AppText';
import {layoutStyles} from '../layoutStyles';
import {Row} from '../Row';
import {ShareBar} from './ShareBar';

interface Props {
  title: string;
  figure: string;
  /** Length of the bar, 0-1. */
  share: number;
  caption: string;
}

/** One entry of a list of horizontal bars. */
export function RankingRow({title, figure, share, caption}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Row>
        <AppText variant="bodyStrong" numberOfLines={3} style={layoutStyles.fill}>
          {title}
        </AppText>
        <AppText variant="number">{figure}</AppText>
      </Row>
      <ShareBar share={share} />
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 5, paddingHorizontal: 14, paddingTop: spacing.small, paddingBottom: spacing.gap},
});
