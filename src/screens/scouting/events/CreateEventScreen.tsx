import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {FormCard} from '../../../components/FormCard';
import {FormScrollView} from '../../../components/FormScrollView';
import {MenuRow} from '../../../components/MenuRow';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SectionHeader} from '../../../components/SectionHeader';
import {SidePanelScreen, useHasSidePanel} from '../../../components/SidePanelScreen';
import {TextField} from '../../../components/TextField';
import {MAX_NAME_LENGTH} from '../../../domain/text/names';
import {formatLocalDate, toLocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {QueryView} from '../../common/QueryView';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useQuery} from '../../common/useQuery';
import {useSave} from '../../common/useSave';
import type {ScreenProps} from '../../routes';
import {DateSheet} from './DateSheet';
import {TemplatePicker} from './TemplatePicker';

export function CreateEventScreen({navigation}: ScreenProps<'CreateEvent'>): ReactElement {
  const {eventRepository, fieldRepository, noticeStore, clock} = useServices();
  const query = useQuery(() => fieldRepository.observeTemplates(), [fieldRepository]);
  const hasSidePanel = useHasSidePanel();
  const [name, setName] = useState('');
  const [date, setDate] = useState(() => toLocalDate(clock.getWallTimeMs()));
  const [templateId, setTemplateId] = useState<string>();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const template = query.value?.find(({id}) => id === templateId) ?? query.value?.[0];
  const hasName = name.trim() !== '';
  const disableGuard = useDiscardGuard({
    hasUnsavedChanges: hasName,
    message: 'This event has not been created yet.',
  });

  const createEvent = useSave(async () => {
    setHasSubmitted(true);
    // The name field can be scrolled out of view.
    if (!hasName) return noticeStore.showNotice('The event needs a name');
    if (!template) return;
    const id = createUuid();
    const {layout, id: sourceTemplateId} = template;
    await eventRepository.saveEvent({
      id,
      name: name.trim(),
      date,
      layout,
      sourceTemplateId,
      updatedAt: clock.getWallTimeMs(),
    });
    disableGuard();
    navigation.replace('EventDetail', {eventId: id});
  });

  function openDateSheet(): void {
    Keyboard.dismiss();
    setIsPickingDate(true);
  }

  function selectDate(selectedDate: string): void {
    setDate(selectedDate);
    setIsPickingDate(false);
  }

  function createTemplate(): void {
    const newTemplateId = createUuid();
    setTemplateId(newTemplateId);
    navigation.navigate('FieldEditor', {templateId: newTemplateId});
  }

  const inputs = (
    <>
      <TextField
        label="Event name"
        value={name}
        onChangeText={setName}
        error={hasSubmitted && !hasName ? 'Enter a name.' : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus={!hasName}
      />
      <FormCard>
        <MenuRow
          label="Date"
          description={formatLocalDate(date)}
          icon="calendar-blank-outline"
          onPress={openDateSheet}
        />
      </FormCard>
    </>
  );
  return (
    <SidePanelScreen
      panelContent={inputs}
      header={<ScreenHeader title="New event" onBack={navigation.goBack} />}
      footer={<Button label="Create Event" fill="accent" size="large" onPress={createEvent} />}
    >
      <FormScrollView contentContainerStyle={styles.content}>
        {!hasSidePanel && inputs}
        <SectionHeader title="Field" detail="The event keeps its own copy" />
        <FieldError message={hasSubmitted && !template ? 'Draw a field for this event first.' : undefined} />
        <QueryView query={query}>
          {templates => (
            <TemplatePicker
              templates={templates}
              selectedId={template?.id}
              onSelect={setTemplateId}
              onCreate={createTemplate}
            />
          )}
        </QueryView>
      </FormScrollView>
      {isPickingDate && (
        <DateSheet date={date} onSelect={selectDate} onClose={() => setIsPickingDate(false)} />
      )}
    </SidePanelScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gap},
});
