import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {IconPicture} from '../../../components/IconPicture';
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
    <>
      <EmptyState picture={<IconPicture icon="file-search-outline" />} title={title} message={message} />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuetext={percentage}
        style={styles.progress}
      >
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.tiny, paddingBottom: spacing.gap},
});
