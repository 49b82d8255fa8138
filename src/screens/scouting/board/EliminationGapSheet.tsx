import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {Sheet, SheetContent} from '../../../components/Sheet';
import type {Gap, LayoutItem} from '../../../domain/field/fieldLayout';
import {formatItemName, isInFarHalf} from '../../../domain/field/mirroring';
import {findSelectedPlayer} from '../../../domain/scouting/boardTaps';
import {updatePlayer} from '../../../domain/scouting/entryEdits';
import type {PointEditor} from '../../../stores/scouting/PointEditor';
import {useAppNavigation} from '../../routes';
import type {BoardProps} from './BoardProps';
import {GapOption} from './GapOption';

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

  const addGapButton = (
    <Button
      label="Add a missing gap"
      icon="plus"
      accessibilityHint="This point waits on the board"
      onPress={openGapEditor}
    />
  );

  return (
    <Sheet onDismiss={closeSheet}>
      <SheetContent
        title={`Where was player ${player.slot} shot?`}
        onClose={closeSheet}
        footer={addGapButton}
      >
        <Row role="radiogroup" aria-label="Gap" align="stretch" style={styles.grid}>
          {[null, ...listGaps(editor)].map(gap => (
            <GapOption
              key={gap?.id ?? 'none'}
              layout={editor.layout}
              nearEnd={editor.entry.side}
              gap={gap}
              label={formatGapName(editor, gap)}
              isSelected={(gap?.id ?? null) === player.elimGapId}
              onPress={() => selectGap(gap?.id ?? null)}
            />
          ))}
        </Row>
      </SheetContent>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  grid: {flexWrap: 'wrap'},
});
