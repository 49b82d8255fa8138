import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Row} from './Row';

export function SectionHeader({title, detail}: {title: string; detail?: string}): ReactElement {
  return (
    <Row gap={0} justify="space-between" style={styles.header}>
      <AppText role="heading" variant="overline">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {flexWrap: 'wrap', columnGap: spacing.small, paddingTop: spacing.small},
});
