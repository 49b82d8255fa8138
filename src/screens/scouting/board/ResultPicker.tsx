import {observer} from 'mobx-react-lite';

import {RESULT_COLORS} from '../../../components/scouting/resultColors';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {RESULT_LABELS} from '../../../domain/scouting/pointResults';
import {scoutPointSchema} from '../../../domain/scouting/scoutPoint';
import {useComputed} from '../../common/useComputed';
import type {BoardProps} from './BoardProps';

const RESULT_OPTIONS = scoutPointSchema.shape.result.options.map(value => ({
  value,
  label: RESULT_LABELS[value],
  fill: RESULT_COLORS[value],
}));

export const ResultPicker = observer(function ResultPicker({board: {editor}}: BoardProps) {
  return (
    <SegmentedControl
      accessibilityLabel="Result"
      options={RESULT_OPTIONS}
      value={useComputed(() => editor.entry.result)}
      onChange={result => editor.setEntry({...editor.entry, result}, editor.selection)}
    />
  );
});
