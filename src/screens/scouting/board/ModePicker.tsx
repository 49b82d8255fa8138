import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {getContentColor, Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {BOARD_MODES, type BoardMode} from '../../../domain/scouting/boardModes';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../theme/layout';
import type {BoardProps} from './BoardProps';
import {ToolLabel} from './BoardTools';

const MODE_BUTTONS: Record<BoardMode, {label: string; icon: IconName}> = {
  position: {label: 'Position', icon: 'map-marker-outline'},
  lane: {label: 'Lane', icon: 'ray-start-arrow'},
  runAndGun: {label: 'Run-and-gun', icon: 'run-fast'},
  secondary: {label: 'Secondary', icon: 'arrow-top-right'},
  elimination: {label: 'Elimination', icon: 'close-circle-outline'},
};

export const ModePicker = observer(function ModePicker({board: {editor}}: BoardProps) {
  const {isShort, fontScale} = useScreenLayout();
  return (
    <Row role="radiogroup" aria-label="Mode" align="stretch" gap={isShort ? 3 : 6}>
      {BOARD_MODES.map(mode => {
        const {label, icon} = MODE_BUTTONS[mode];
        const fill = mode === editor.mode ? 'text' : 'control';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={mode === editor.mode}
            accessibilityLabel={label}
            fill={fill}
            onPress={() => editor.setMode(mode)}
            style={[
              styles.button,
              fontScale > 1 && {flexGrow: label.length, flexBasis: MIN_TOUCH_SIZE},
              isShort && styles.shortButton,
            ]}
          >
            <Icon name={icon} color={getContentColor(fill)} />
            <ToolLabel label={label} color={getContentColor(fill)} />
          </Touchable>
        );
      })}
    </Row>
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
