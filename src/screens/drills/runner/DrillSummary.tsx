import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextField} from '../../../components/TextField';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import {PHASE_STYLES} from '../phaseStyles';
import {RatingPicker} from '../Rating';
import {DrillResult} from './DrillResult';

const MAX_NOTE_LENGTH = 200;

/** The result of the ended drill, and the offer to save it. */
export function DrillSummary({header}: {header: ReactElement}): ReactElement {
  const {drillStore, noticeStore, confirmationStore, tapGuard} = useServices();
  const navigation = useAppNavigation();
  const {isLandscape} = useScreenLayout();
  const [rating, setRating] = useState<number | null>(null);
  const [note, setNote] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const disableDiscardGuard = useDiscardGuard({
    hasUnsavedChanges: note.trim() !== '',
    message: 'You can save this drill later, but your note will be gone.',
  });

  function closeSummary(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  const saveSession = useSave(async () => {
    setHasSubmitted(true);
    if (rating === null) return;
    await drillStore.saveSession(rating, note);
    noticeStore.showNotice('Session saved');
    closeSummary();
  });

  async function discardSession(): Promise<void> {
    const isConfirmed = await confirmationStore.requestConfirmation({
      title: 'Discard this session?',
      message: 'It will not be in your history.',
      confirmLabel: 'Discard session',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    drillStore.discardDrill();
    closeSummary();
  }

  const footer = (
    <Row align="stretch" style={styles.buttons}>
      <Button label="Discard" onPress={tapGuard.guardHandler(discardSession)} style={styles.grow} />
      <Button
        label="Save session"
        fill="accent"
        size="large"
        onPress={tapGuard.guardHandler(saveSession)}
        style={styles.saveButton}
      />
    </Row>
  );
  return (
    <Screen backdropColor={PHASE_STYLES.done.color} header={header} footer={footer}>
      <View style={[styles.stack, styles.grow, isLandscape && styles.columns]}>
        <View style={[styles.stack, isLandscape ? layoutStyles.halfColumn : styles.grow]}>
          <DrillResult />
        </View>
        <View style={[styles.stack, isLandscape && [layoutStyles.halfColumn, styles.formColumn]]}>
          <SectionHeader title="How did it go?" />
          <RatingPicker
            value={rating}
            error={hasSubmitted && rating === null ? 'Choose from 1 to 5 stars.' : undefined}
            onChange={setRating}
          />
          <TextField
            label="Note"
            value={note}
            onChangeText={setNote}
            placeholder="What to work on next time"
            maxLength={MAX_NOTE_LENGTH}
            hasCounter
            multiline
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.small},
  grow: {flexGrow: 1},
  columns: {flexDirection: 'row', gap: spacing.section},
  formColumn: {minWidth: 280, justifyContent: 'flex-end'},
  buttons: {flexWrap: 'wrap'},
  saveButton: {flexGrow: 3},
});
