import {observer} from 'mobx-react-lite';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {joinLabels} from '../../../domain/text/joinLabels';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import type {BoardProps} from './BoardProps';

export const BoardHeader = observer(function BoardHeader({
  board,
  extraAction,
}: BoardProps & {extraAction?: ReactNode}) {
  const navigation = useAppNavigation();
  const {editor} = board;
  return (
    <Row gap={0} style={styles.header}>
      <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={navigation.goBack} />
      <GameTitle board={board} />
      <IconButton
        icon="undo"
        accessibilityLabel="Undo"
        disabled={!editor.history.canUndo}
        onPress={() => editor.undoChange()}
      />
      <IconButton
        icon="redo"
        accessibilityLabel="Redo"
        disabled={!editor.history.canRedo}
        onPress={() => editor.redoChange()}
      />
      {extraAction}
    </Row>
  );
});

/** The title opens the game switcher. */
const GameTitle = observer(function GameTitle({board}: BoardProps) {
  const {team, game, pointNumber} = board.data;
  const pointLabel = `Point ${pointNumber}`;
  return (
    <Touchable
      accessibilityLabel="Switch game"
      accessibilityHint={joinLabels([team.name, pointLabel, game.label])}
      onPress={() => board.setActiveSheet('gameSwitcher')}
      style={styles.title}
    >
      <Row gap={0}>
        <AppText variant="title" numberOfLines={1} style={layoutStyles.shrink}>
          {team.name}
        </AppText>
        <Icon name="menu-down" color="accent" />
      </Row>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        <AppText variant="label" color="accent" style={styles.pointLabel}>
          {pointLabel}
        </AppText>
        {` · ${game.label}`}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingBottom: spacing.tiny, marginHorizontal: -spacing.gap},
  title: {flex: 1, justifyContent: 'center'},
  pointLabel: {fontSize: 15, lineHeight: 19},
});
