import {observer} from 'mobx-react-lite';
import type {ComponentType, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SegmentedControl} from '../../../components/SegmentedControl';
import {findItem} from '../../../domain/field/fieldLayout';
import {formatItemName} from '../../../domain/field/mirroring';
import type {BoardMode} from '../../../domain/scouting/boardModes';
import {findLane, removeLane, removePlayer, setLane, updatePlayer} from '../../../domain/scouting/entryEdits';
import type {BoardProps, InspectorProps} from './BoardProps';
import {RemoveButton} from './BoardTools';
import {EliminationInspector} from './EliminationInspector';
import {getModeHint, getSelectedPositionHint} from './modeHints';
import {StatusText} from './StatusText';

const OUTCOME_OPTIONS = [
  {value: 'kill', label: 'Kill', fill: 'break'},
  {value: 'none', label: 'No effect'},
] as const;

function PlayerStatus({
  editor: {layout, entry},
  player,
  hint,
}: InspectorProps & {hint: string}): ReactElement {
  const bunker = findItem(layout, player.bunkerId);
  const locationName = bunker ? formatItemName(layout, bunker, entry.side) : 'Open field';
  return <StatusText title={`${player.slot} · ${locationName}`} hint={hint} />;
}

const PositionInspector = observer(function PositionInspector({editor, player}: InspectorProps) {
  return (
    <>
      <PlayerStatus
        editor={editor}
        player={player}
        hint={getSelectedPositionHint(editor.entry, player.slot)}
      />
      <RemoveButton
        label="Remove player"
        onPress={() => editor.setEntry(removePlayer(editor.entry, player.slot))}
      />
    </>
  );
});

const LaneInspector = observer(function LaneInspector({editor, player}: InspectorProps) {
  const {layout, entry, selection} = editor;
  const targetId = selection?.laneTargetId;
  const lane = targetId === undefined ? null : findLane(entry, {slot: player.slot, targetId});
  const target = findItem(layout, lane?.targetId ?? null);
  if (!lane || !target)
    return <PlayerStatus editor={editor} player={player} hint="Tap the bunker or gap they shot." />;
  return (
    <>
      <PlayerStatus
        editor={editor}
        player={player}
        hint={`to ${formatItemName(layout, target, entry.side)}`}
      />
      <View style={styles.outcomePicker}>
        <SegmentedControl
          accessibilityLabel="Lane outcome"
          options={OUTCOME_OPTIONS}
          value={lane.outcome}
          onChange={outcome => editor.setEntry(setLane(entry, {...lane, outcome}), selection)}
        />
      </View>
      <RemoveButton label="Remove lane" onPress={() => editor.setEntry(removeLane(entry, lane))} />
    </>
  );
});

function RunAndGunInspector({editor, player}: InspectorProps): ReactElement {
  const hint = player.runAndGun
    ? 'Shot on the run. Tap again to remove.'
    : getModeHint('runAndGun', editor.entry);
  return <PlayerStatus editor={editor} player={player} hint={hint} />;
}

function SecondaryInspector({editor, player}: InspectorProps): ReactElement {
  const bunker = findItem(editor.layout, player.secondaryBunkerId);
  if (!bunker) return <PlayerStatus editor={editor} player={player} hint="Tap the bunker they moved to." />;
  return (
    <>
      <PlayerStatus
        editor={editor}
        player={player}
        hint={`to ${formatItemName(editor.layout, bunker, editor.entry.side)}`}
      />
      <RemoveButton
        label="Remove secondary"
        onPress={() => editor.setEntry(updatePlayer(editor.entry, player.slot, {secondaryBunkerId: null}))}
      />
    </>
  );
}

/** The controls of the selected player in each mode. */
export const MARK_INSPECTORS: Record<BoardMode, ComponentType<InspectorProps & BoardProps>> = {
  position: PositionInspector,
  lane: LaneInspector,
  runAndGun: RunAndGunInspector,
  secondary: SecondaryInspector,
  elimination: EliminationInspector,
};

const styles = StyleSheet.create({
  outcomePicker: {width: 156},
});
