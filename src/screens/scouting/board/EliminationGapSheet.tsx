import {observer} from 'mobx-react-lite';

import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import type {Gap, LayoutItem} from '../../../domain/field/fieldLayout';
import {formatItemName, isInFarHalf} from '../../../domain/field/mirroring';
import {findSelectedPlayer} from '../../../domain/scouting/boardTaps';
import {updatePlayer} from '../../../domain/scouting/entryEdits';
import type {PointEditor} from '../../../stores/scouting/PointEditor';
import {useAppNavigation} from '../../routes';
import type {BoardProps} from './BoardProps';

export function formatGapName({layout, entry}: PointEditor, gap: LayoutItem | null): string {
  return gap ? formatItemName(layout, gap, entry.side) : 'No gap';
}

/** The gaps of the team's own half come first. */
function listGaps({layout, entry}: PointEditor): Gap[] {
  const isFar = (gap: Gap): boolean => isInFarHalf(layout, gap, entry.side);
  return [...layout.gaps.filter(gap => !isFar(gap)), ...layout.gaps.filter(isFar)];
}

/** Picks the gap in which the selected player was shot. */
export const EliminationGapSheet = observer(function EliminationGapSheet({board}: BoardProps) {
  const navigation = useAppNavigation();
  const {editor} = board;
  const player = findSelectedPlayer(editor);
  if (!player) return null;

  const closeSheet = (): void => board.setActiveSheet(null);
  const selectGap = (elimGapId: string | null): void => {
    editor.setEntry(updatePlayer(editor.entry, player.slot, {elimGapId}), editor.selection);
    closeSheet();
  };
  const openGapEditor = (): void => {
    closeSheet();
    navigation.navigate('EventLayout', {eventId: board.data.event.id, initialTool: 'gap'});
  };

  return (
    <MenuSheet title={`Where was player ${player.slot} shot?`} onClose={closeSheet}>
      {[null, ...listGaps(editor)].map(gap => {
        const gapId = gap?.id ?? null;
        const isSelected = gapId === player.elimGapId;
        return (
          <MenuRow
            key={gapId}
            role="radio"
            aria-checked={isSelected}
            label={formatGapName(editor, gap)}
            trailing={isSelected && <Icon name="check-circle" color="accent" />}
            onPress={() => selectGap(gapId)}
          />
        );
      })}
      <MenuRow
        label="Add a missing gap"
        description="This point waits on the board"
        icon="plus"
        onPress={openGapEditor}
      />
    </MenuSheet>
  );
});
