import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {useServices} from '../../../services/ServicesContext';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import type {BoardProps} from './BoardProps';

/** The two save actions, and the discard guard that a successful save disables. */
export const SaveButtons = observer(function SaveButtons({board}: BoardProps) {
  const {noticeStore} = useServices();
  const navigation = useAppNavigation();
  const size = useScreenLayout().isShort ? 'small' : 'medium';
  const {team, game, pointNumber} = board.data;
  const disableGuard = useDiscardGuard({
    hasUnsavedChanges: board.hasUnsavedChanges,
    message: `Point ${pointNumber} has changes that are not saved.`,
    onDiscard: () => board.discardDraft(),
  });

  const savePoint = useSave(async (nextStep: 'leave' | 'nextPoint') => {
    // The second tap of a double tap finds the next point, which has nothing to save.
    if (board.isJustSaved) return nextStep === 'leave' ? navigation.goBack() : undefined;

    const isSaved = await board.savePoint();
    if (!isSaved) return;
    if (nextStep === 'nextPoint') return board.openNextPoint(game.id);
    noticeStore.showNotice(`Point ${pointNumber} saved for ${team.name}`);
    disableGuard();
    navigation.goBack();
  });

  return (
    <Row align="stretch" gap={6}>
      <Button label="Save" size={size} onPress={() => savePoint('leave')} style={styles.saveButton} />
      <Button
        label="Save and next point"
        maxLineCount={1}
        size={size}
        fill="accent"
        onPress={() => savePoint('nextPoint')}
        style={layoutStyles.fill}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  saveButton: {minWidth: '30%'},
});
