import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {FittedLabel} from '../../../components/FittedLabel';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {findItem} from '../../../domain/field/fieldLayout';
import {NOT_ELIMINATED, updatePlayer} from '../../../domain/scouting/entryEdits';
import {radius, spacing} from '../../../theme/layout';
import type {BoardProps, InspectorProps} from './BoardProps';
import {RemoveButton} from './BoardTools';
import {formatGapName} from './EliminationGapSheet';

const PHASE_OPTIONS = [
  {value: 'break', label: 'Break', fill: 'error'},
  {value: 'after', label: 'After'},
] as const;

export function EliminationInspector({board, editor, player}: InspectorProps & BoardProps): ReactElement {
  const {isShort} = useScreenLayout();
  const gapName = formatGapName(editor, findItem(editor.layout, player.elimGapId));
  return (
    <>
      <View style={styles.phasePicker}>
        <SegmentedControl
          accessibilityLabel={`When player ${player.slot} was eliminated`}
          options={PHASE_OPTIONS}
          value={player.elimPhase}
          onChange={elimPhase =>
            editor.setEntry(updatePlayer(editor.entry, player.slot, {elimPhase}), editor.selection)
          }
        />
      </View>
      <Touchable
        accessibilityLabel={`Gap, ${gapName}`}
        fill="control"
        onPress={() => board.setActiveSheet('eliminationGap')}
        style={styles.gapButton}
      >
        <FittedLabel variant={isShort ? 'label' : 'bodyStrong'} isCentered={false} style={layoutStyles.fill}>
          {gapName}
        </FittedLabel>
        <Icon name="menu-down" size={20} />
      </Touchable>
      <RemoveButton
        label="Remove elimination"
        onPress={() => editor.setEntry(updatePlayer(editor.entry, player.slot, NOT_ELIMINATED))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  phasePicker: {width: 120},
  gapButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gap,
    paddingRight: spacing.tiny,
    borderRadius: radius.control,
  },
});
