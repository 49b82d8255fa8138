import type {ReactElement} from 'react';

import {HomeTile} from '../home/HomeTile';
import {useAppNavigation} from '../routes';

export function ScoutingTile(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <HomeTile
      title="Scouting"
      icon="binoculars"
      caption="Map a field and log every breakout"
      onPress={() => navigation.navigate('Scouting')}
    />
  );
}
