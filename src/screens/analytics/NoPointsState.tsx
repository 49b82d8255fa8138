import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {IconPicture} from '../../components/IconPicture';

export function NoPointsState({icon, title}: {icon: IconName; title: string}): ReactElement {
  return (
    <EmptyState picture={<IconPicture icon={icon} />} title={title} message="Scout at least one point." />
  );
}
