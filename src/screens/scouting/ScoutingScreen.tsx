import {type ReactElement, useState} from 'react';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {ScreenProps} from '../routes';

const TABS = [
  {value: 'events', label: 'Events'},
  {value: 'fields', label: 'Fields'},
] as const;

export function ScoutingScreen({navigation}: ScreenProps<'Scouting'>): ReactElement {
  const [tab, setTab] = useState<'events' | 'fields'>('events');
  return (
    <Screen
      isScrollable={false}
      backdropColor="accent"
      header={<ScreenHeader title="Scouting" onBack={navigation.goBack} />}
    >
      <SegmentedControl accessibilityLabel="Section" options={TABS} value={tab} onChange={setTab} />
    </Screen>
  );
}
