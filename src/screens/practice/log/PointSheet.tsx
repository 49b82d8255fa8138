import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {Sheet, SheetContent} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {
  MAX_NOTES_LENGTH,
  parsePointDraft,
  type PointDraft,
  type PointEntry,
} from '../../../domain/practice/practicePoint';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import {BreakoutFields} from './BreakoutFields';
import {OutcomePicker} from './OutcomePicker';

interface Props {
  title: string;
  initialDraft: PointDraft;
  /** The button beside "Save". */
  secondaryButton: ReactElement;
  onEdit: () => void;
  /** Rejects when the write fails, which leaves the sheet open. */
  onSave: (entry: PointEntry) => Promise<void>;
  onDismiss: () => void;
}

/** The sheet that logs a rep or edits a stored point. */
export function PointSheet(props: Props): ReactElement {
  return (
    <Sheet onDismiss={props.onDismiss}>
      <PointForm {...props} />
    </Sheet>
  );
}

function PointForm({title, initialDraft, secondaryButton, onEdit, onSave, onDismiss}: Props): ReactElement {
  const {tapGuard} = useServices();
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const entry = parsePointDraft(draft);

  const saveEntry = useSave(async () => {
    setHasSubmitted(true);
    if (entry) await onSave(entry);
  });

  function updateDraft(changes: Partial<PointDraft>): void {
    setDraft({...draft, ...changes});
    onEdit();
  }

  const footer = (
    <Row align="stretch" style={styles.buttons}>
      {secondaryButton}
      <Button
        label="Save"
        fill="accent"
        size="large"
        onPress={tapGuard.guardHandler(saveEntry)}
        style={styles.saveButton}
      />
    </Row>
  );
  return (
    <SheetContent title={title} onClose={onDismiss} footer={footer}>
      <OutcomePicker
        value={draft.outcome}
        error={hasSubmitted && !entry ? 'Choose Won, Lost or Neutral.' : undefined}
        onChange={outcome => updateDraft({outcome})}
      />
      <BreakoutFields tags={draft.breakoutTags} onChange={breakoutTags => updateDraft({breakoutTags})} />
      <TextField
        label="Notes"
        value={draft.notes}
        onChangeText={notes => updateDraft({notes})}
        placeholder="What decided the point?"
        maxLength={MAX_NOTES_LENGTH}
        hasCounter
        multiline
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  buttons: {flexWrap: 'wrap'},
  saveButton: {flexGrow: 3},
});
