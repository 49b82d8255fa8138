import {observer} from 'mobx-react-lite';

import {Row} from '../../../components/Row';
import {ToolButton} from '../../../components/ToolButton';
import {spacing} from '../../../theme/layout';
import type {EditorProps} from './EditorProps';

const SCALE_STEP = 1.02;

export const PictureControls = observer(function PictureControls({editor}: EditorProps) {
  const {picture, layout} = editor;
  if (!picture) return null;
  return (
    <Row gap={spacing.tiny} align="stretch">
      <ToolButton label="Turn" icon="rotate-right" onPress={() => picture.fitToField(layout, 1)} />
      <ToolButton
        label="Smaller"
        icon="arrow-collapse"
        onPress={() => picture.multiplyScale(1 / SCALE_STEP)}
      />
      <ToolButton label="Larger" icon="arrow-expand" onPress={() => picture.multiplyScale(SCALE_STEP)} />
      <ToolButton label="Reset" icon="fit-to-screen-outline" onPress={() => picture.fitToField(layout)} />
      <ToolButton
        label="Remove"
        icon="image-off-outline"
        color="error"
        onPress={() => editor.setPicture(null)}
      />
    </Row>
  );
});
