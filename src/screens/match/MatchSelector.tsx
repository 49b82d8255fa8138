import type {ReactElement} from 'react';

import {SegmentedControl, type SegmentOption} from '../../components/SegmentedControl';
import type {MatchIndex} from '../../domain/match/matchSetup';

const OPTIONS: SegmentOption<MatchIndex>[] = [
  {value: 0, label: 'Match 1'},
  {value: 1, label: 'Match 2'},
];

interface Props {
  value: MatchIndex;
  onChange: (matchIndex: MatchIndex) => void;
}

export function MatchSelector({value, onChange}: Props): ReactElement {
  return <SegmentedControl accessibilityLabel="Match" options={OPTIONS} value={value} onChange={onChange} />;
}
