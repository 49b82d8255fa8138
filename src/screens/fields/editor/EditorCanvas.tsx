import {observer} from 'mobx-react-lite';
import {useCallback, useMemo} from 'react';
import {View} from 'react-native';

import {InteractiveField} from '../../../components/field/InteractiveField';
import type {FieldViewport} from '../../../components/field/useFieldViewport';
import {layoutStyles} from '../../../components/layoutStyles';
import {isBunker, isZone} from '../../../domain/field/fieldLayout';
import type {FieldTouch} from '../../../domain/field/hitTesting';
import {startEditorDrag} from '../../../stores/field/editorDrags';
import {handleEditorTap} from '../../../stores/field/editorTaps';
import {DuplicateMarks, getRingBounds} from './DuplicateMarks';
import {EditorOverlay} from './EditorOverlay';
import type {EditorProps} from './EditorProps';
import {EditorShortcut} from './EditorShortcut';
import {PictureUnderlay} from './PictureUnderlay';
import {listHandleBounds} from './SelectionMarks';

export const EditorCanvas = observer(function EditorCanvas({
  editor,
  viewport,
}: EditorProps & {viewport: FieldViewport}) {
  const {layout, tool, picture, selectedItem, duplicateItems} = editor;
  const {projection} = viewport;
  const handleTap = useCallback((touch: FieldTouch) => handleEditorTap(editor, touch), [editor]);
  const isZoneInFocus = tool === 'zone' || (selectedItem !== null && isZone(selectedItem));

  const labels = useMemo(() => {
    const priorityItems = [
      ...(selectedItem ? [selectedItem] : []),
      ...duplicateItems,
      ...(isZoneInFocus ? layout.zones : []),
      ...(tool === 'gap' ? layout.gaps : []),
    ];
    return {
      priorityIds: priorityItems.map(item => item.id),
      isPriorityOnly: isZoneInFocus || tool === 'gap',
      obstacles: [
        ...duplicateItems.filter(isBunker).map(bunker => getRingBounds(projection, bunker)),
        ...(selectedItem ? listHandleBounds(projection, selectedItem) : []),
      ],
    };
  }, [layout, tool, selectedItem, duplicateItems, isZoneInFocus, projection]);

  return (
    <View style={layoutStyles.fill}>
      <InteractiveField
        viewport={viewport}
        layout={layout}
        labels={labels}
        isFarHalfDimmed={editor.isMirrorOn}
        showsZones
        areZonesFaint={!isZoneInFocus}
        underlay={picture && <PictureUnderlay picture={picture} projection={projection} />}
        marks={<DuplicateMarks items={duplicateItems} projection={projection} />}
        onTap={handleTap}
        onDragStart={touch => startEditorDrag(editor, touch)}
      >
        <EditorOverlay editor={editor} projection={projection} />
      </InteractiveField>
      <EditorShortcut editor={editor} />
    </View>
  );
});
