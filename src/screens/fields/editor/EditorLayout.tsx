import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useFieldViewport} from '../../../components/field/useFieldViewport';
import {layoutStyles} from '../../../components/layoutStyles';
import {Screen} from '../../../components/Screen';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {spacing} from '../../../theme/layout';
import {useComputed} from '../../common/useComputed';
import {EditorCanvas} from './EditorCanvas';
import {EditorHeader} from './EditorHeader';
import type {EditorProps} from './EditorProps';
import {type EditorSheet, EditorSheets} from './EditorSheets';
import {PictureControls} from './PictureControls';
import {ShapePalette} from './ShapePalette';
import {StatusRow} from './StatusRow';
import {ToolRow} from './ToolRow';

const SIDE_PANEL_WIDTH = 296;

interface Props extends EditorProps {
  isNameEditable: boolean;
  onSave: () => void;
}

export const EditorLayout = observer(function EditorLayout({editor, isNameEditable, onSave}: Props) {
  const {isLandscape} = useScreenLayout();
  const length = useComputed(() => editor.layout.length);
  const width = useComputed(() => editor.layout.width);
  const viewport = useFieldViewport({length, width}, {isHorizontal: isLandscape});
  const [sheet, setSheet] = useState<EditorSheet | null>(null);

  const header = <EditorHeader editor={editor} onOpenSheet={setSheet} />;
  const controls = (
    <>
      <StatusRow editor={editor} viewport={viewport} onOpenSheet={setSheet} />
      {editor.tool === 'picture' ? <PictureControls editor={editor} /> : <ShapePalette editor={editor} />}
    </>
  );
  const toolRow = <ToolRow editor={editor} onSave={onSave} />;

  return (
    <Screen isScrollable={false} isFullWidth header={!isLandscape && header}>
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <EditorCanvas editor={editor} viewport={viewport} />
        {isLandscape ? (
          <View style={styles.sidePanel}>
            {header}
            <ScrollView contentContainerStyle={styles.sideControls}>{controls}</ScrollView>
            {toolRow}
          </View>
        ) : (
          <View style={[layoutStyles.contentColumn, styles.bottomPanel]}>
            {controls}
            {toolRow}
          </View>
        )}
      </View>
      <EditorSheets editor={editor} sheet={sheet} isNameEditable={isNameEditable} onChange={setSheet} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.small},
  landscapeContent: {flexDirection: 'row', gap: spacing.margin, paddingTop: spacing.small},
  sidePanel: {width: SIDE_PANEL_WIDTH},
  sideControls: {gap: spacing.small, paddingBottom: spacing.small},
  bottomPanel: {gap: spacing.small},
});
