import {observer} from 'mobx-react-lite';
import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {BunkerLayer} from '../../../components/field/BunkerLayer';
import {FieldOverlay} from '../../../components/field/FieldOverlay';
import {formatOutline} from '../../../components/field/svgPaths';
import {type FieldPosition, findItem, isBunker, type LayoutItem} from '../../../domain/field/fieldLayout';
import {getItemOutline} from '../../../domain/field/itemGeometry';
import {type FieldProjection, toViewPoint} from '../../../domain/field/projection';
import {useAppTheme} from '../../../theme/useAppTheme';
import type {EditorProps} from './EditorProps';
import {Handle, SelectionMarks} from './SelectionMarks';

interface Props extends EditorProps {
  projection: FieldProjection;
}

/** Everything that changes without an edit of the layout, on a surface of its own. */
export function EditorOverlay(props: Props): ReactElement {
  return (
    <FieldOverlay projection={props.projection}>
      <PendingCorners {...props} />
      <ActiveItem {...props} />
    </FieldOverlay>
  );
}

/** The corners tapped so far, of a zone or of the pictured field. */
const PendingCorners = observer(function PendingCorners({editor, projection}: Props) {
  const {colors} = useAppTheme();
  const pictureCorner = editor.tool === 'picture' ? editor.picture?.firstCorner : null;
  const corners = pictureCorner ? [pictureCorner] : editor.zoneCorners;
  return (
    <>
      {pictureCorner && <GuideLines position={pictureCorner} projection={projection} />}
      {corners.length > 1 && (
        <Path
          d={formatOutline(projection, corners)}
          fill={colors.accent}
          fillOpacity={0.15}
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray={[6, 4]}
        />
      )}
      {corners.map((corner, index) => (
        <Handle key={index} kind="vertex" center={toViewPoint(projection, corner)} />
      ))}
    </>
  );
});

/** The selected item, or the dragged one. This is the only component that renders at each move of a drag. */
const ActiveItem = observer(function ActiveItem({editor, projection}: Props) {
  const {layout, draggedItem, selectedItem} = editor;
  const item = draggedItem ?? selectedItem;
  const storedItem = draggedItem && findItem(layout, draggedItem.id);
  if (!item) return null;
  return (
    <>
      {storedItem && isBunker(item) && (
        <>
          <DragOrigin item={storedItem} projection={projection} />
          <GuideLines position={item} projection={projection} />
          <BunkerLayer bunkers={[item]} projection={projection} />
        </>
      )}
      <SelectionMarks item={item} projection={projection} />
    </>
  );
});

/** Fades the dragged bunker where the diagram still draws it. */
const DragOrigin = memo(function DragOrigin({
  item,
  projection,
}: {
  item: LayoutItem;
  projection: FieldProjection;
}) {
  const {fieldColors} = useAppTheme();
  const outline = getItemOutline(projection.fieldSize, item);
  return <Path d={formatOutline(projection, outline)} fill={fieldColors.turf} fillOpacity={0.75} />;
});

/** Lines across the field through `position`, which the finger hides. */
function GuideLines({
  position: {x, y},
  projection,
}: {
  position: FieldPosition;
  projection: FieldProjection;
}): ReactElement {
  const {colors} = useAppTheme();
  const lines = [[0, 1].map(edge => ({x, y: edge})), [0, 1].map(edge => ({x: edge, y}))];
  return (
    <Path
      d={lines.map(line => formatOutline(projection, line)).join('')}
      stroke={colors.accent}
      strokeOpacity={0.6}
    />
  );
}
