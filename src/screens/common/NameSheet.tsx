import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Row';
import {Sheet, SheetContent} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {MAX_NAME_LENGTH} from '../../domain/text/names';
import {useSave} from './useSave';
import {useSheetDiscardGuard} from './useSheetDiscardGuard';

interface Props {
  title: string;
  initialName: string;
  /** Defaults to "Name". */
  label?: string;
  hint?: string;
  /** Defaults to "Done". */
  getSubmitLabel?: (name: string) => string;
  /** Names that one tap submits. */
  suggestions?: readonly string[];
  /** Returns the message for a name that cannot be used. */
  validateName?: (name: string) => string | undefined;
  /** Receives the trimmed, non-empty name. If it rejects, the sheet stays open under the save banner. */
  onSubmit: (name: string) => void | Promise<void>;
  onClose: () => void;
}

/** Edits one name, and asks before it discards typed text. */
export function NameSheet(props: Props): ReactElement {
  const {setEdited, requestClose} = useSheetDiscardGuard(props.onClose);
  return (
    <Sheet onDismiss={requestClose}>
      <NameForm {...props} onEdit={setEdited} onRequestClose={requestClose} />
    </Sheet>
  );
}

interface FormProps extends Props {
  onEdit: (isEdited: boolean) => void;
  onRequestClose: () => void;
}

function NameForm({
  title,
  initialName,
  label = 'Name',
  hint,
  getSubmitLabel = () => 'Done',
  suggestions = [],
  validateName,
  onSubmit,
  onClose,
  onEdit,
  onRequestClose,
}: FormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();

  const submitName = useSave(async (suggestion?: string) => {
    const submittedName = suggestion ?? name.trim();
    const message = submittedName === '' ? 'Enter a name.' : validateName?.(submittedName);
    if (message !== undefined) return setError(message);
    if (submittedName !== initialName) await onSubmit(submittedName);
    onClose();
  });

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
    onEdit(!['', initialName].includes(text.trim()));
  }

  return (
    <SheetContent
      title={title}
      onClose={onRequestClose}
      footer={<Button label={getSubmitLabel(name)} fill="accent" onPress={submitName} />}
    >
      <TextField
        label={label}
        value={name}
        onChangeText={changeName}
        onSubmitEditing={() => submitName()}
        error={error}
        maxLength={Math.max(MAX_NAME_LENGTH, initialName.length)}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        autoFocus
      />
      {hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
      {suggestions.length > 0 && (
        <Row style={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Chip key={suggestion} label={suggestion} onPress={() => submitName(suggestion)} />
          ))}
        </Row>
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  suggestions: {flexWrap: 'wrap'},
});
