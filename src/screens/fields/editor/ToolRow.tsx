import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {ToolButton} from '../../../components/ToolButton';
import {CLOCK_CONTROL_SIZE, spacing} from '../../../theme/layout';
import type {EditorProps} from './EditorProps';

const TOOLS = [
  {tool: 'select', label: 'Select', icon: 'cursor-default-outline'},
  {tool: 'gap', label: 'Gap', icon: 'arrow-expand-horizontal'},
  {tool: 'zone', label: 'Zone', icon: 'vector-polygon'},
] as const;

export const ToolRow = observer(function ToolRow({editor, onSave}: EditorProps & {onSave: () => void}) {
  if (editor.tool === 'picture') {
    return <Button label="Place bunkers" fill="accent" onPress={() => editor.selectTool('bunker')} />;
  }
  return (
    <Row gap={spacing.tiny} align="stretch" style={styles.row}>
      {TOOLS.map(({tool, label, icon}) => (
        <ToolButton
          key={tool}
          role="radio"
          aria-checked={editor.tool === tool}
          label={label}
          icon={icon}
          fill={editor.tool === tool ? 'text' : 'control'}
          onPress={() => editor.selectTool(tool)}
          style={styles.tool}
        />
      ))}
      <ToolButton
        role="switch"
        aria-checked={editor.isMirrorOn}
        label="Mirror"
        icon={editor.isMirrorOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
        color={editor.isMirrorOn ? 'accent' : 'secondaryText'}
        onPress={editor.toggleMirror}
        style={styles.tool}
      />
      <Button label="Save" fill="accent" onPress={onSave} style={styles.save} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  tool: {minHeight: CLOCK_CONTROL_SIZE},
  save: {flexGrow: 4},
});
