import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';

import {InteractiveField} from '../../../components/field/InteractiveField';
import {MIN_ZOOM} from '../../../components/field/viewTransform';
import {AnimatedPlayerMarker} from '../../../components/scouting/PlayerMarker';
import {createLabelOptions} from '../../../components/scouting/pointLabels';
import {PointLines} from '../../../components/scouting/PointLines';
import type {FieldDrag, FieldTouch} from '../../../domain/field/hitTesting';
import {computeMarkers} from '../../../domain/scouting/markers';
import {useComputed} from '../../common/useComputed';
import type {BoardViewportProps} from './BoardProps';
import {DragOverlay} from './DragOverlay';
import {SelectionRings} from './SelectionRings';

/** In points per meter. On a smaller field, only the items that the marks use are named. */
const MIN_FULLY_LABELED_SCALE = 7;

export const BoardField = observer(function BoardField({board: {editor}, viewport}: BoardViewportProps) {
  const {layout, entry} = editor;
  const areGapsTargets = useComputed(() => editor.mode === 'lane' || editor.mode === 'elimination');
  const {projection} = viewport;
  const markers = computeMarkers(layout, projection, entry.players);
  const handleTap = useCallback(
    (touch: FieldTouch) => editor.handleTap(touch, projection),
    [editor, projection],
  );

  function handleDragStart(touch: FieldTouch): FieldDrag | null {
    const drag = editor.startDrag(touch, projection);
    // On a zoomed field, a drag that starts on no player pans.
    if (drag || viewport.transform.zoom > MIN_ZOOM) return drag;
    return editor.startUntargetedDrag(touch, projection);
  }

  return (
    <InteractiveField
      viewport={viewport}
      layout={layout}
      labels={{
        ...createLabelOptions(layout, projection, entry),
        namesGaps: areGapsTargets,
        isPriorityOnly: projection.pointsPerMeter < MIN_FULLY_LABELED_SCALE,
      }}
      areGapsHighlighted={areGapsTargets}
      marks={<PointLines layout={layout} projection={projection} markers={markers} lanes={entry.lanes} />}
      onTap={handleTap}
      onDragStart={handleDragStart}
    >
      <SelectionRings editor={editor} projection={projection} markers={markers} />
      {markers.map(marker => (
        <AnimatedPlayerMarker key={marker.player.slot} {...marker} />
      ))}
      <DragOverlay editor={editor} projection={projection} markers={markers} />
    </InteractiveField>
  );
});
