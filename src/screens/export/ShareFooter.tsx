import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {SegmentBar} from '../../components/SegmentBar';
import {useScreenLayout} from '../../components/useScreenLayout';
import {spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import type {ExportImage} from './ExportImage';
import type {ImageSharing} from './useImageSharing';

interface Props {
  images: readonly ExportImage[];
  sharing: ImageSharing;
}

export function ShareFooter({images, sharing: {state, shareImages, cancelSharing}}: Props): ReactElement {
  const {isShort} = useScreenLayout();
  if (state.status === 'rendering') {
    return (
      <RenderProgress imageIndex={state.imageIndex} imageCount={images.length} onCancel={cancelSharing} />
    );
  }
  return (
    <>
      {state.status === 'failed' && <FailureMessage />}
      <Button
        label="Share image"
        icon="share-variant"
        fill="accent"
        size={isShort ? 'medium' : 'large'}
        onPress={() => void shareImages(images)}
      />
    </>
  );
}

interface ProgressProps {
  imageIndex: number;
  imageCount: number;
  onCancel: () => void;
}

function RenderProgress({imageIndex, imageCount, onCancel}: ProgressProps): ReactElement {
  const {colors} = useAppTheme();
  const {isNarrow} = useScreenLayout();
  const label = imageCount === 1 ? 'Creating image' : `Creating image ${imageIndex + 1} of ${imageCount}`;
  return (
    <Card style={styles.card}>
      <Row gap={spacing.gap}>
        {!isNarrow && <ActivityIndicator aria-hidden color={colors.accent} />}
        <View accessible role="progressbar" aria-label={label} aria-live="polite" style={styles.progress}>
          <AppText variant="label">{label}</AppText>
          <SegmentBar segmentCount={imageCount} filledCount={imageIndex + 0.5} color="accent" />
        </View>
        {isNarrow ? (
          <IconButton icon="close" accessibilityLabel="Cancel" fill="control" onPress={onCancel} />
        ) : (
          <Button label="Cancel" size="small" onPress={onCancel} />
        )}
      </Row>
    </Card>
  );
}

function FailureMessage(): ReactElement {
  return (
    <Card accessible role="alert" aria-live="polite" style={styles.card}>
      <Row gap={spacing.gap}>
        <Icon name="alert-circle" color="error" />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" color="error">
            Image could not be created
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Check your free space and try again.
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.small, paddingRight: spacing.small},
  progress: {flex: 1, gap: spacing.tiny},
});
