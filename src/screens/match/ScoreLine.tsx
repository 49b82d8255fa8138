import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {FittedLabel} from '../../components/FittedLabel';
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
      <FittedLabel variant="titleSmall" color={color ?? 'teamA'} style={styles.leftName}>
        {teamNames.A}
      </FittedLabel>
      <AppText variant="numberLarge" color={color}>
        {score.A} – {score.B}
      </AppText>
      <FittedLabel variant="titleSmall" color={color ?? 'teamB'} isCentered={false} style={layoutStyles.fill}>
        {teamNames.B}
      </FittedLabel>
    </Row>
  );
}

const styles = StyleSheet.create({
  leftName: {flex: 1, textAlign: 'right'},
});
