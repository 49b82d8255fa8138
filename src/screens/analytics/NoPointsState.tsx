import type {ReactElement} from 'react';

import {ScoutingEmptyState} from '../../components/scouting/ScoutingEmptyState';

export function NoPointsState({title}: {title: string}): ReactElement {
  return <ScoutingEmptyState title={title} message="Scout at least one point." />;
}
