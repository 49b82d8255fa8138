import type {ReactElement} from 'react';
import {StyleSheet, type TextProps, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import type {Finding, FindingKind} from '../../../domain/analytics/findings';
import type {ToneColor} from '../../../theme/createColors';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

const FINDING_STYLES: Record<FindingKind, {icon: IconName; color: ToneColor}> = {
  bunker: {icon: 'map-marker', color: 'accent'},
  lane: {icon: 'crosshairs', color: 'break'},
  gap: {icon: 'close-circle-outline', color: 'error'},
  repeat: {icon: 'repeat', color: 'halftime'},
  secondary: {icon: 'arrow-top-right', color: 'teamB'},
  runAndGun: {icon: 'run-fast', color: 'live'},
};

interface Props {
  finding: Finding;
  /** Applied to the whole sentence. An exported image sets its own font size. */
  textProps?: Pick<TextProps, 'allowFontScaling' | 'style'>;
}

export function FindingRow({finding: {kind, prefix, subject, suffix}, textProps}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {icon, color} = FINDING_STYLES[kind];
  return (
    <Row gap={spacing.gap}>
      <View style={[styles.icon, {backgroundColor: colors[color]}]}>
        <Icon name={icon} size={22} color="onFill" />
      </View>
      <View style={layoutStyles.fill}>
        <AppText {...textProps}>
          {prefix}
          <AppText {...textProps} variant="bodyStrong" color={color}>
            {subject}
          </AppText>
          {suffix}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: {padding: 7, borderRadius: radius.small},
});
