import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import type {EditorProps} from './EditorProps';
import {usePicturePicker} from './usePicturePicker';

/** Offers a faster start over the far half, until the active tool has added anything. */
export const EditorShortcut = observer(function EditorShortcut({editor}: EditorProps) {
  const {tool, layout, picture, zoneCorners} = editor;
  const pickPicture = usePicturePicker(editor);
  return (
    <View style={styles.shortcut}>
      {tool === 'bunker' && layout.bunkers.length === 0 && !picture && (
        <Button size="small" fill="text" label="Trace a picture" icon="image-outline" onPress={pickPicture} />
      )}
      {tool === 'zone' && layout.zones.length === 0 && zoneCorners.length === 0 && (
        <Button
          size="small"
          fill="text"
          label="Add standard zones"
          icon="view-column-outline"
          onPress={editor.addStandardZones}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  shortcut: {position: 'absolute', top: '20%', alignSelf: 'center', maxWidth: '100%'},
});
