import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {FieldLayout} from '../../../domain/field/fieldLayout';
import {formatItemName, isInFarHalf} from '../../../domain/field/mirroring';
import {NOT_ELIMINATED, updatePlayer} from '../../../domain/scouting/entryEdits';
import type {FieldSide, Player} from '../../../domain/scouting/scoutPoint';
import type {InspectorProps} from './BoardProps';
import {PickerFrame, RemoveButton} from './BoardTools';

const PHASE_OPTIONS = [
  {value: 'break', label: 'Break', fill: 'error'},
  {value: 'after', label: 'After'},
] as const;
const NO_GAP_OPTION = {gapId: null, label: 'No gap'};

/** The gaps of the team's own half come first. */
function listGapOptions(layout: FieldLayout, side: FieldSide): {gapId: string | null; label: string}[] {
  const nearGaps = layout.gaps.filter(gap => !isInFarHalf(layout, gap, side));
  const farGaps = layout.gaps.filter(gap => isInFarHalf(layout, gap, side));
  return [
    NO_GAP_OPTION,
    ...[...nearGaps, ...farGaps].map(gap => ({gapId: gap.id, label: formatItemName(layout, gap, side)})),
  ];
}

export function EliminationInspector({editor, player}: InspectorProps): ReactElement {
  const [isPickingGap, setIsPickingGap] = useState(false);
  const gapOptions = listGapOptions(editor.layout, editor.entry.side);
  const selectedOption = gapOptions.find(({gapId}) => gapId === player.elimGapId) ?? NO_GAP_OPTION;
  const closeSheet = (): void => setIsPickingGap(false);

  function changePlayer(changes: Partial<Player>): void {
    editor.setEntry(updatePlayer(editor.entry, player.slot, changes), editor.selection);
    closeSheet();
  }

  return (
    <>
      <PickerFrame width={120}>
        <SegmentedControl
          accessibilityLabel={`When player ${player.slot} was eliminated`}
          options={PHASE_OPTIONS}
          value={player.elimPhase}
          onChange={elimPhase => changePlayer({elimPhase})}
        />
      </PickerFrame>
      <View style={layoutStyles.fill}>
        <Chip
          label={selectedOption.label}
          accessibilityLabel={`Gap, ${selectedOption.label}`}
          trailingIcon="menu-down"
          onPress={() => setIsPickingGap(true)}
        />
      </View>
      <RemoveButton
        label="Remove elimination"
        onPress={() => editor.setEntry(updatePlayer(editor.entry, player.slot, NOT_ELIMINATED))}
      />
      {isPickingGap && (
        <MenuSheet title={`Where was player ${player.slot} shot?`} onClose={closeSheet}>
          {gapOptions.map(option => (
            <MenuRow
              key={option.gapId}
              role="radio"
              aria-checked={option === selectedOption}
              label={option.label}
              trailing={option === selectedOption && <Icon name="check-circle" color="accent" />}
              onPress={() => changePlayer({elimGapId: option.gapId})}
            />
          ))}
        </MenuSheet>
      )}
    </>
  );
}
