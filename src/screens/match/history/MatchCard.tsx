import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {TouchableCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {formatMatchTitle} from '../../../domain/match/matchLabels';
import type {MatchRecord, TeamSide} from '../../../domain/match/matchRecord';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatTimeOfDay} from '../../../domain/time/localDate';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {getTeamColor} from '../teamColors';

export function MatchCard({record, onPress}: {record: MatchRecord; onPress: () => void}): ReactElement {
  const caption = joinLabels([
    formatTimeOfDay(record.startedAt),
    formatMatchTitle(record),
    record.scoreA === record.scoreB && (record.winner === null ? 'Draw' : 'Flag time'),
  ]);
  return (
    <TouchableCard
      accessibilityLabel={`${record.teamA} ${record.scoreA}, ${record.teamB} ${record.scoreB}`}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.card}
    >
      <TeamRow record={record} team="A" />
      <TeamRow record={record} team="B" />
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </TouchableCard>
  );
}

function TeamRow({record, team}: {record: MatchRecord; team: TeamSide}): ReactElement {
  const {colors} = useAppTheme();
  const color = record.winner === null || record.winner === team ? 'text' : 'secondaryText';
  return (
    <Row>
      <View style={[styles.teamMarker, {backgroundColor: colors[getTeamColor(team)]}]} />
      <AppText variant="titleSmall" color={color} numberOfLines={1} style={layoutStyles.fill}>
        {record[`team${team}`]}
      </AppText>
      {record.winner === team && <Icon name="trophy" size={18} color="accent" />}
      <AppText variant="number" color={color}>
        {record[`score${team}`]}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.small, paddingBottom: spacing.gap},
  teamMarker: {width: 4, height: 18, borderRadius: radius.pill},
});
