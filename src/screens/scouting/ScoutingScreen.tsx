import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFileImport} from '../backup/useFileImport';
import {FieldList} from '../fields/FieldList';
import {NewFieldButton} from '../fields/NewFieldButton';
import type {ScreenProps} from '../routes';
import {EventList} from './events/EventList';

const TABS = [
  {value: 'events', label: 'Events'},
  {value: 'fields', label: 'Fields'},
] as const;

export function ScoutingScreen({navigation}: ScreenProps<'Scouting'>): ReactElement {
  const [tab, setTab] = useState<'events' | 'fields'>('events');
  const startImport = useFileImport();
  const importButton = (
    <IconButton icon="file-import-outline" accessibilityLabel="Import a file" onPress={startImport} />
  );
  const createEventButton = (
    <Button
      label="Create Event"
      icon="plus"
      fill="accent"
      size="large"
      onPress={() => navigation.navigate('CreateEvent')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      backdropColor="accent"
      header={<ScreenHeader title="Scouting" onBack={navigation.goBack} actions={importButton} />}
      footer={tab === 'events' ? createEventButton : <NewFieldButton />}
    >
      <SegmentedControl accessibilityLabel="Section" options={TABS} value={tab} onChange={setTab} />
      {tab === 'events' ? <EventList /> : <FieldList />}
    </Screen>
  );
}
