import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {FieldViewport} from '../../../components/field/useFieldViewport';
import {MIN_ZOOM} from '../../../components/field/viewTransform';
import {FittedLabel} from '../../../components/FittedLabel';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Touchable, type TouchableProps} from '../../../components/Touchable';
import {isEntryEmpty} from '../../../domain/scouting/pointDraft';
import {SIDE_LABELS} from '../../../domain/scouting/pointResults';
import type {ColorName} from '../../../theme/createColors';
import {radius} from '../../../theme/layout';
import {fontFamilies} from '../../../theme/typography';
import {useComputed} from '../../common/useComputed';
import type {BoardProps} from './BoardProps';

const TOGGLE_ZOOM = 2;

type ToolProps = Pick<TouchableProps, 'style'>;

/** Condensed, so that five labeled buttons fit a 320 pt screen. */
export function ToolLabel({label, color}: {label: string; color?: ColorName}): ReactElement {
  return (
    <FittedLabel variant="label" color={color} maxLineCount={1} style={styles.toolLabel}>
      {label}
    </FittedLabel>
  );
}

export const EndButton = observer(function EndButton({
  board,
  isWide,
  style,
}: BoardProps & ToolProps & {isWide?: boolean}) {
  const label = useComputed(() => SIDE_LABELS[board.editor.entry.side]);
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint="Switches the end that the team starts from"
      fill="control"
      onPress={() => board.editor.switchSide()}
      style={[styles.endButton, isWide && styles.wideEndButton, style]}
    >
      <Icon name={isWide ? 'swap-horizontal' : 'swap-vertical'} size={20} />
      {isWide ? (
        <FittedLabel variant="bodyStrong" maxLineCount={1} style={layoutStyles.shrink}>
          {label}
        </FittedLabel>
      ) : (
        <ToolLabel label={label} />
      )}
    </Touchable>
  );
});

/** One button for layouts that have no room for ZoomButtons. */
export function ZoomToggle({viewport, style}: ToolProps & {viewport: FieldViewport}): ReactElement {
  const {zoom} = viewport.transform;
  const isZoomed = zoom > MIN_ZOOM;
  return (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      accessibilityLabel={isZoomed ? 'Zoom out' : 'Zoom in'}
      fill="control"
      onPress={() => viewport.multiplyZoom(isZoomed ? MIN_ZOOM / zoom : TOGGLE_ZOOM)}
      style={style}
    />
  );
}

export const ClearButton = observer(function ClearButton({
  board,
  ...buttonProps
}: BoardProps & ToolProps & Pick<TouchableProps, 'fill'>) {
  const isEmpty = useComputed(() => isEntryEmpty(board.editor.entry));
  return (
    <IconButton
      {...buttonProps}
      icon="eraser"
      accessibilityLabel="Clear"
      disabled={isEmpty}
      onPress={() => board.editor.clearEntry()}
    />
  );
});

export function RemoveButton({label, onPress}: {label: string; onPress: () => void}): ReactElement {
  return <IconButton icon="trash-can-outline" accessibilityLabel={label} fill="control" onPress={onPress} />;
}

const styles = StyleSheet.create({
  endButton: {
    minWidth: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
  toolLabel: {fontFamily: fontFamilies.condensedSemiBold, fontSize: 13.5},
  wideEndButton: {flexShrink: 1, flexDirection: 'row', gap: 6},
});
