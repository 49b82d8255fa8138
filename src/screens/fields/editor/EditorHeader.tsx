import {observer} from 'mobx-react-lite';

import {IconButton} from '../../../components/IconButton';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {formatCount} from '../../../domain/text/numbers';
import {useAppNavigation} from '../../routes';
import type {EditorProps} from './EditorProps';
import type {EditorSheet} from './EditorSheets';

interface Props extends EditorProps {
  onOpenSheet: (sheet: EditorSheet) => void;
}

export const EditorHeader = observer(function EditorHeader({editor, onOpenSheet}: Props) {
  const navigation = useAppNavigation();
  const {field, history} = editor.fieldDocument;
  return (
    <ScreenHeader
      title={field.name}
      subtitle={formatCount(field.layout.bunkers.length, 'bunker')}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="undo"
            accessibilityLabel="Undo"
            disabled={!editor.canUndo}
            onPress={editor.undoChange}
          />
          <IconButton
            icon="redo"
            accessibilityLabel="Redo"
            disabled={!history.canRedo}
            onPress={editor.redoChange}
          />
          <IconButton
            icon="tune-variant"
            accessibilityLabel="Field options"
            onPress={() => onOpenSheet('options')}
          />
        </>
      }
    />
  );
});
