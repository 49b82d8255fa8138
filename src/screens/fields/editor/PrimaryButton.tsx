import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import type {FieldWriter} from '../../../stores/field/FieldDocument';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import type {EditorProps} from './EditorProps';

/** Saves the field, or ends the picture's alignment. It also holds the discard guard, which a successful save disables. */
export const PrimaryButton = observer(function PrimaryButton({
  editor,
  onSave,
}: EditorProps & {onSave: FieldWriter}) {
  const navigation = useAppNavigation();
  const disableGuard = useDiscardGuard({
    hasUnsavedChanges: editor.hasUnsavedChanges,
    message: 'Your changes to this field have not been saved.',
    onDiscard: () => editor.fieldDocument.discardChanges(),
  });
  const saveField = useSave(async () => {
    if (!editor.validateField()) return;
    await editor.fieldDocument.saveField(onSave);
    disableGuard();
    navigation.goBack();
  });

  const action =
    editor.tool === 'picture'
      ? {label: 'Place bunkers', onPress: () => editor.selectTool('bunker')}
      : {label: 'Save', onPress: saveField};
  return <Button {...action} fill="accent" style={styles.button} />;
});

const styles = StyleSheet.create({
  button: {flexGrow: 4},
});
