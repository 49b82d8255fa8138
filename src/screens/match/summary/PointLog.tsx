import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FormCard} from '../../../components/FormCard';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import type {MatchSummary} from '../../../domain/match/matchResult';
import {buildPointLog, isScoreAdjusted, type PointLogEntry} from '../../../domain/match/pointLog';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {getTeamColor} from '../teamColors';

export function PointLog({match}: {match: MatchSummary}): ReactElement {
  return (
    <FormCard>
      {buildPointLog(match).map(entry => (
        <PointRow key={entry.number} entry={entry} />
      ))}
      {isScoreAdjusted(match) && (
        <AppText variant="caption" color="secondaryText" style={styles.row}>
          The final score includes corrections made with Adjust.
        </AppText>
      )}
    </FormCard>
  );
}

function PointRow({entry}: {entry: PointLogEntry}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Row accessible gap={spacing.gap} style={styles.row}>
      <View style={[styles.number, {backgroundColor: colors[getTeamColor(entry.winner)]}]}>
        <AppText variant="numberSmall" color="onFill">
          {entry.number}
        </AppText>
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {entry.detail}
        </AppText>
      </View>
      <AppText variant="number">
        {entry.score.A}–{entry.score.B}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.small},
  number: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
