import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {ToolButton} from '../../../components/ToolButton';
import {MATCH_MODES, type MatchMode} from '../../../domain/match/matchConfig';
import {MODE_LABELS} from '../../../domain/match/matchLabels';
import type {MatchSetup} from '../../../domain/match/matchSetup';

const MODE_DETAILS: Record<MatchMode, {icon: IconName; description: string}> = {
  xball: {
    icon: 'alpha-x-box-outline',
    description: 'One game clock that stops after every point. Reach the target or lead at 0:00 to win.',
  },
  multi: {
    icon: 'view-sequential-outline',
    description: 'A set number of points, each on a fresh clock. Most points wins.',
  },
  duel: {
    icon: 'sword-cross',
    description: 'One point on one clock. If time runs out with no winner, it is a draw.',
  },
  biggame: {
    icon: 'flag-variant-outline',
    description: 'Score points and hold the flag. Flag time breaks a tie.',
  },
  pvp: {
    icon: 'repeat',
    description: 'Repeating rounds, each with a fresh clock and its own countdown. Most rounds wins.',
  },
};

export function ModePicker({
  setup,
  onSelect,
}: {
  setup: MatchSetup;
  onSelect: (mode: MatchMode) => void;
}): ReactElement {
  return (
    <>
      <Row role="radiogroup" aria-label="Mode" gap={6} align="stretch">
        {MATCH_MODES.map(mode => (
          <ToolButton
            key={mode}
            role="radio"
            aria-checked={mode === setup.mode}
            accessibilityLabel={MODE_LABELS[mode].name}
            label={MODE_LABELS[mode].shortName}
            icon={MODE_DETAILS[mode].icon}
            fill={mode === setup.mode ? 'accent' : 'control'}
            onPress={() => mode !== setup.mode && onSelect(mode)}
            style={styles.mode}
          />
        ))}
      </Row>
      <AppText variant="caption" color="secondaryText">
        <AppText variant="caption">{MODE_LABELS[setup.mode].name}.</AppText>{' '}
        {MODE_DETAILS[setup.mode].description}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  mode: {minHeight: 68, flexBasis: 'auto'},
});
