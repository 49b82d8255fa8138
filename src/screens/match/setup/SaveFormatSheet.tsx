import {type ReactElement, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet, SheetContent} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {findFormatByName, validateFormatName} from '../../../domain/match/leagueFormats';
import type {LeagueFormat, MatchConfig} from '../../../domain/match/matchConfig';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import {useSheetDiscardGuard} from '../../common/useSheetDiscardGuard';

const MAX_NAME_LENGTH = 40;

interface Props {
  config: MatchConfig;
  description: string;
  savedFormats: readonly LeagueFormat[];
  onSaved: (format: LeagueFormat) => void;
  onClose: () => void;
}

export function SaveFormatSheet(props: Props): ReactElement {
  const {setEdited, requestClose} = useSheetDiscardGuard(props.onClose);
  return (
    <Sheet onDismiss={requestClose}>
      <SaveFormatForm {...props} onEdit={setEdited} onClose={requestClose} />
    </Sheet>
  );
}

interface FormProps extends Props {
  onEdit: (isEdited: boolean) => void;
}

function SaveFormatForm({
  config,
  description,
  savedFormats,
  onSaved,
  onEdit,
  onClose,
}: FormProps): ReactElement {
  const {matchSetupRepository, clock} = useServices();
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateFormatName(name);
  const replacedFormat = findFormatByName(savedFormats, name);

  const saveFormat = useSave(async () => {
    setHasSubmitted(true);
    if (error) return;
    const format = {
      id: replacedFormat?.id ?? createUuid(),
      updatedAt: clock.getWallTimeMs(),
      name: name.trim(),
      config,
    };
    await matchSetupRepository.saveFormat(format);
    onSaved(format);
  });

  function changeName(text: string): void {
    setName(text);
    onEdit(text.trim() !== '');
  }

  return (
    <SheetContent
      title="Name this format"
      onClose={onClose}
      footer={
        <Button
          label={replacedFormat ? 'Replace format' : 'Save format'}
          fill="accent"
          onPress={saveFormat}
        />
      }
    >
      <TextField
        label="Format name"
        value={name}
        onChangeText={changeName}
        onSubmitEditing={() => saveFormat()}
        returnKeyType="done"
        error={hasSubmitted ? error : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus
      />
      <AppText variant="caption" color="secondaryText">
        {description}
      </AppText>
    </SheetContent>
  );
}
