import {type ReactElement, useState} from 'react';

import type {MatchSummary} from '../../../domain/match/matchResult';
import type {MatchIndex} from '../../../domain/match/matchSetup';
import {findBuzzerPointIndex} from '../../../domain/match/pointLog';
import {useServices} from '../../../services/ServicesContext';
import {ChangePointRow} from '../ChangePointRow';
import {ChangePointSheet} from '../ChangePointSheet';

/** Offers "Change" for the last point. After continuous play, the last score and a hit at the buzzer are two points. */
export function PointChanges({
  match,
  matchIndex,
}: {
  match: MatchSummary;
  matchIndex: MatchIndex;
}): ReactElement {
  const buzzerPointIndex = findBuzzerPointIndex(match);
  if (buzzerPointIndex === null) return <PointChange matchIndex={matchIndex} />;

  return (
    <>
      {buzzerPointIndex > 0 && <PointChange matchIndex={matchIndex} pointIndex={buzzerPointIndex - 1} />}
      <PointChange matchIndex={matchIndex} pointIndex={buzzerPointIndex} isBuzzerPoint />
    </>
  );
}

interface PointChangeProps {
  matchIndex: MatchIndex;
  pointIndex?: number;
  isBuzzerPoint?: boolean;
}

function PointChange({isBuzzerPoint, ...pointProps}: PointChangeProps): ReactElement {
  const {tapGuard} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChangePointRow
        {...pointProps}
        isBuzzerPoint={isBuzzerPoint}
        onPress={tapGuard.guardHandler(() => setIsOpen(true))}
      />
      {isOpen && <ChangePointSheet {...pointProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
