import type {FieldViewport} from '../../../components/field/useFieldViewport';
import type {FieldProjection} from '../../../domain/field/projection';
import type {Marker} from '../../../domain/scouting/markers';
import type {Player} from '../../../domain/scouting/scoutPoint';
import type {PointEditor} from '../../../stores/scouting/PointEditor';
import type {ScoutBoardStore} from '../../../stores/scouting/ScoutBoardStore';
import type {StepAfterSave} from './useBoardSave';

export interface BoardProps {
  board: ScoutBoardStore;
}

export interface BoardViewportProps extends BoardProps {
  viewport: FieldViewport;
}

export interface OverlayProps {
  editor: PointEditor;
  projection: FieldProjection;
  markers: readonly Marker[];
}

export interface InspectorProps {
  editor: PointEditor;
  /** The selected player. */
  player: Player;
}

export interface BoardSaveProps {
  onSave: (nextStep: StepAfterSave) => void;
}
