import {observer} from 'mobx-react-lite';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {getContentColor, Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {BOARD_MODES, type BoardMode} from '../../../domain/scouting/boardModes';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../theme/layout';
import {useComputed} from '../../common/useComputed';
import type {BoardProps} from './BoardProps';
import {ToolLabel} from './BoardTools';

const MODE_BUTTONS: Record<BoardMode, {label: string; icon: IconName}> = {
  position: {label: 'Position', icon: 'map-marker-outline'},
  lane: {label: 'Lane', icon: 'ray-start-arrow'},
  runAndGun: {label: 'Run-and-gun', icon: 'run-fast'},
  secondary: {label: 'Secondary', icon: 'arrow-top-right'},
  elimination: {label: 'Elimination', icon: 'close-circle-outline'},
};

export const ModePicker = memo(function ModePicker({board}: BoardProps) {
  const {isShort} = useScreenLayout();
  return (
    <Row role="radiogroup" aria-label="Mode" align="stretch" gap={isShort ? 3 : 6}>
      {BOARD_MODES.map(mode => (
        <ModeButton key={mode} board={board} mode={mode} />
      ))}
    </Row>
  );
});

const ModeButton = observer(function ModeButton({board, mode}: BoardProps & {mode: BoardMode}) {
  const {isShort, fontScale} = useScreenLayout();
  const isSelected = useComputed(() => board.editor.mode === mode);
  const {label, icon} = MODE_BUTTONS[mode];
  const fill = isSelected ? 'text' : 'control';
  // Enlarged labels exceed the row, so they share it by their lengths and shrink to fit.
  const shareStyle = fontScale > 1 && {flexGrow: label.length, flexBasis: MIN_TOUCH_SIZE};
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      fill={fill}
      onPress={() => board.editor.setMode(mode)}
      style={[styles.button, isShort && styles.shortButton, shareStyle]}
    >
      <Icon name={icon} color={getContentColor(fill)} />
      <ToolLabel label={label} color={getContentColor(fill)} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.small,
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
  shortButton: {paddingVertical: spacing.tiny},
});
