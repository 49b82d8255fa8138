import {type ReactElement, useState} from 'react';

import type {MatchIndex} from '../../../domain/match/matchSetup';
import {useServices} from '../../../services/ServicesContext';
import type {ChangeablePoint} from '../changeablePoints';
import {ChangePointRow} from '../ChangePointRow';
import {ChangePointSheet} from '../ChangePointSheet';

export function PointChange(pointProps: {matchIndex: MatchIndex; target: ChangeablePoint}): ReactElement {
  const {tapGuard} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ChangePointRow
        {...pointProps}

        onPress={tapGuard.guardHandler(() => setIsOpen(true))}
      />
      {isOpen && <ChangePointSheet {...pointProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
