import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FormCard} from '../../../components/FormCard';
import {Icon, type IconName} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {spacing} from '../../../theme/layout';

const STATEMENTS: {icon: IconName; title: string; detail: string}[] = [
  {
    icon: 'cellphone-lock',
    title: 'Your data stays on this device',
    detail: 'Matches, practice, drills and scouting are stored here only. The app never goes online.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Nothing is collected',
    detail: 'No account, no subscription, no ads, no tracking and no crash reports.',
  },
  {
    icon: 'share-variant-outline',
    title: 'You decide what is shared',
    detail: 'An image or a backup leaves the app only when you export it and pick where it goes.',
  },
];

export function PrivacyStatement(): ReactElement {
  return (
    <FormCard>
      {STATEMENTS.map(({icon, title, detail}) => (
        <Row key={title} accessible align="flex-start" gap={spacing.gap} style={styles.row}>
          <Icon name={icon} color="accent" />
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </Row>
      ))}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.gap},
});
