import {observer} from 'mobx-react-lite';
import {type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {FieldViewport} from '../../../components/field/useFieldViewport';
import {ZoomButtons} from '../../../components/field/ZoomButtons';
import {FieldError} from '../../../components/FieldError';
import {FittedLabel} from '../../../components/FittedLabel';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {isBunker, type LayoutItem} from '../../../domain/field/fieldLayout';
import {radius, spacing} from '../../../theme/layout';
import {getFeedbackMessage, getToolHint} from './editorMessages';
import type {EditorProps} from './EditorProps';
import type {EditorSheet} from './EditorSheets';

interface Props extends EditorProps {
  viewport: FieldViewport;
  onOpenSheet: (sheet: EditorSheet) => void;
}

/** The controls of the selected item, or else a hint or an error, beside the zoom buttons. */
export const StatusRow = observer(function StatusRow({editor, viewport, onOpenSheet}: Props) {
  // The field answers a tap first, and the controls follow in a later render.
  const selectedItem = useDeferredValue(editor.selectedItem);
  return (
    <Row gap={spacing.tiny}>
      {selectedItem ? (
        <SelectionControls editor={editor} item={selectedItem} onRename={() => onOpenSheet('itemName')} />
      ) : (
        <View style={layoutStyles.fill}>
          <StatusMessage editor={editor} />
        </View>
      )}
      {editor.canFinishZone && (
        <IconButton icon="check" fill="accent" accessibilityLabel="Finish zone" onPress={editor.finishZone} />
      )}
      <ZoomButtons viewport={viewport} />
    </Row>
  );
});

const StatusMessage = observer(function StatusMessage({editor}: EditorProps) {
  const {feedback} = editor;
  const message = feedback ? getFeedbackMessage(editor, feedback) : getToolHint(editor);
  // More lines would take the field's height.
  const fitProps = {numberOfLines: 3, adjustsFontSizeToFit: true};
  if (feedback && feedback !== 'draftRestored') return <FieldError {...fitProps} message={message} />;
  return (
    <AppText {...fitProps} aria-live="polite" variant="label" color={feedback ? 'text' : 'secondaryText'}>
      {message}
    </AppText>
  );
});

function SelectionControls({
  editor,
  item,
  onRename,
}: EditorProps & {item: LayoutItem; onRename: () => void}): ReactElement {
  const {isNarrow, isLandscape} = useScreenLayout();
  return (
    <>
      <Touchable
        accessibilityLabel={`Rename ${item.name}`}
        fill="control"
        onPress={onRename}
        style={styles.name}
      >
        <FittedLabel variant={isNarrow || isLandscape ? 'label' : 'bodyStrong'} style={layoutStyles.shrink}>
          {item.name}
        </FittedLabel>
        <Icon name="pencil-outline" size={16} color="accent" />
      </Touchable>
      {isBunker(item) && (
        <IconButton
          icon="rotate-right"
          fill="control"
          accessibilityLabel="Rotate"
          onPress={editor.rotateSelection}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        fill="control"
        color="error"
        accessibilityLabel="Delete"
        onPress={editor.deleteSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 6,
    borderRadius: radius.control,
  },
});
