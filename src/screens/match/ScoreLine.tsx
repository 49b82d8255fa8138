import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import type {TeamNames} from '../../domain/match/matchSetup';
import type {Score} from '../../domain/match/matchState';
import type {ColorName} from '../../theme/createColors';
import {spacing} from '../../theme/layout';

interface Props {
  teamNames: TeamNames;
  score: Score;
  /** Overrides all colors on a filled screen. */
  color?: ColorName;
}

export function ScoreLine({teamNames, score, color}: Props): ReactElement {
  return (
    <Row accessible aria-label={`${teamNames.A} ${score.A}, ${teamNames.B} ${score.B}`} gap={spacing.gap}>
      <AppText variant="titleSmall" color={color ?? 'teamA'} numberOfLines={1} style={styles.leftName}>
        {teamNames.A}
      </AppText>
      <AppText variant="numberLarge" color={color}>
        {score.A} – {score.B}
      </AppText>
      <AppText variant="titleSmall" color={color ?? 'teamB'} numberOfLines={1} style={layoutStyles.fill}>
        {teamNames.B}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  leftName: {flex: 1, textAlign: 'right'},
});
