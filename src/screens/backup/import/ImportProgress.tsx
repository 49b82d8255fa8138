import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {SegmentBar} from '../../../components/SegmentBar';
import {formatPercent} from '../../../domain/text/numbers';
import {spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

const SEGMENT_COUNT = 12;

interface Props {
  title: string;
  message: string;
  /** 0-1. Omit it for one indivisible step. */
  progress?: number;
}

export function ImportProgress({title, message, progress}: Props): ReactElement {
  const {colors} = useAppTheme();
  const percentage = progress === undefined ? undefined : formatPercent(progress, 1);
  return (
    <View accessible role="progressbar" aria-label={title} aria-valuetext={percentage} style={styles.content}>
      {progress === undefined ? (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      ) : (
        <>
          <AppText variant="numberLarge" color="accent" isCentered>
            {percentage}
          </AppText>
          <SegmentBar segmentCount={SEGMENT_COUNT} filledCount={progress * SEGMENT_COUNT} color="accent" />
        </>
      )}
      <AppText variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
  },
});
