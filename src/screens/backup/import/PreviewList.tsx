import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {type ReactElement, type Ref, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {useHasSidePanel} from '../../../components/SidePanelScreen';
import type {GameConflicts} from '../../../domain/backup/mergeBackup';
import type {PointConflict} from '../../../domain/backup/mergePoints';
import type {ImportPreview} from '../../../stores/backup/ImportPreview';
import {spacing} from '../../../theme/layout';
import {ConflictRow} from './ConflictRow';
import {ConflictsCard} from './ConflictsCard';
import {FileCard} from './FileCard';
import {FileContents} from './FileContents';
import {GameHeader} from './GameHeader';

interface ListItem {
  game: GameConflicts;
  /** Null for the game's header. */
  conflict: PointConflict | null;
}

function listItems(preview: ImportPreview): ListItem[] {
  return preview.report.conflictingGames.flatMap(game => {
    const conflicts = preview.isGameSeparate(game) ? [] : game.conflicts;
    return [null, ...conflicts].map(conflict => ({game, conflict}));
  });
}

export interface PreviewListHandle {
  scrollToUnansweredConflict: () => void;
}

interface Props {
  preview: ImportPreview;
  handleRef: Ref<PreviewListHandle>;
}

export const PreviewList = observer(function PreviewList({preview, handleRef}: Props) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const hasSidePanel = useHasSidePanel();
  const items = listItems(preview);

  useImperativeHandle(handleRef, () => ({
    scrollToUnansweredConflict() {
      const index = items.findIndex(({conflict}) => conflict && preview.findAnswer(conflict) === null);
      listRef.current?.scrollToIndex({index, animated: true});
    },
  }));

  function renderItem({item: {game, conflict}}: {item: ListItem}): ReactElement {
    return (
      <View style={styles.item}>
        {conflict ? (
          <ConflictRow preview={preview} game={game} conflict={conflict} />
        ) : (
          <GameHeader preview={preview} game={game} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({game, conflict}) => `${game.gameId}/${conflict?.stored.number ?? 'header'}`}
      getItemType={({conflict}) => (conflict ? 'conflict' : 'header')}
      renderItem={renderItem}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <View style={styles.item}>
          {!hasSidePanel && <FileCard backup={preview.backup} />}
          {preview.report.conflictingGames.length > 0 && <ConflictsCard preview={preview} />}
        </View>
      }
      ListFooterComponent={<FileContents preview={preview} />}
    />
  );
});

const styles = StyleSheet.create({
  item: {gap: spacing.gap, paddingBottom: spacing.gap},
});
