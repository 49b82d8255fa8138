import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {map} from 'rxjs';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TouchableCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FieldThumbnail} from '../../components/field/FieldThumbnail';
import {FittedLabel} from '../../components/FittedLabel';
import {Icon} from '../../components/Icon';
import {IconPicture} from '../../components/IconPicture';
import {layoutStyles} from '../../components/layoutStyles';
import {Sheet, SheetContent} from '../../components/Sheet';
import type {ExportScope} from '../../domain/backup/backupFile';
import type {FieldLayout, FieldTemplate} from '../../domain/field/fieldLayout';
import type {EventSummary} from '../../domain/scouting/eventData';
import {joinLabels} from '../../domain/text/joinLabels';
import {formatCount} from '../../domain/text/numbers';
import {formatLocalDate} from '../../domain/time/localDate';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/layout';
import {QueryView} from '../common/QueryView';
import {type QueryResult, useQuery} from '../common/useQuery';

const PAGE_SIZE = 10;
const THUMBNAIL_WIDTH = 90;

interface Option {
  id: string;
  name: string;
  details: string[];
  layout: FieldLayout;
}

interface PickerProps {
  onSelect: (scope: ExportScope) => void;
  onClose: () => void;
}

const PICKER_CONTENT = {
  event: {
    title: 'Share an event',
    icon: 'binoculars',
    emptyTitle: 'No events yet',
    emptyMessage: 'Create an event in Scouting, then share it here so a teammate can scout with you.',
  },
  field: {
    title: 'Share a field',
    icon: 'shape',
    emptyTitle: 'No fields yet',
    emptyMessage: 'Create a field in Scouting, then share it here so nobody has to enter it twice.',
  },
} as const;

function createEventOption({event, pointCount}: EventSummary): Option {
  return {...event, details: [formatLocalDate(event.date), formatCount(pointCount, 'point')]};
}

function createFieldOption(field: FieldTemplate): Option {
  return {...field, details: [formatCount(field.layout.bunkers.length, 'bunker')]};
}

export function EventPickerSheet(props: PickerProps): ReactElement {
  const {eventRepository} = useServices();
  const query = useQuery(
    () => eventRepository.observeEventSummaries().pipe(map(summaries => summaries.map(createEventOption))),
    [eventRepository],
  );
  return <PickerSheet {...props} kind="event" query={query} />;
}

export function FieldPickerSheet(props: PickerProps): ReactElement {
  const {fieldRepository} = useServices();
  const query = useQuery(
    () => fieldRepository.observeTemplates().pipe(map(fields => fields.map(createFieldOption))),
    [fieldRepository],
  );
  return <PickerSheet {...props} kind="field" query={query} />;
}

interface PickerSheetProps extends PickerProps {
  kind: keyof typeof PICKER_CONTENT;
  query: QueryResult<Option[]>;
}

function PickerSheet({kind, query, onSelect, onClose}: PickerSheetProps): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {title, icon, emptyTitle, emptyMessage} = PICKER_CONTENT[kind];
  return (
    <Sheet onDismiss={onClose}>
      <SheetContent title={title} onClose={onClose}>
        <QueryView query={query}>
          {options => (
            <>
              {options.length === 0 && (
                <EmptyState picture={<IconPicture icon={icon} />} title={emptyTitle} message={emptyMessage} />
              )}
              {options.slice(0, limit).map(option => (
                <OptionCard key={option.id} option={option} onPress={() => onSelect({kind, id: option.id})} />
              ))}
              {options.length > limit && (
                <Button label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
              )}
            </>
          )}
        </QueryView>
      </SheetContent>
    </Sheet>
  );
}

function OptionCard({option, onPress}: {option: Option; onPress: () => void}): ReactElement {
  return (
    <TouchableCard
      accessibilityLabel={`Share ${option.name}`}
      accessibilityHint={joinLabels(option.details)}
      onPress={onPress}
      style={styles.option}
    >
      <FieldThumbnail
        layout={option.layout}
        maxWidth={THUMBNAIL_WIDTH}
        maxHeight={THUMBNAIL_WIDTH}
        isHorizontal
      />
      <View style={layoutStyles.fill}>
        <FittedLabel isCentered={false} variant="bodyStrong" maxLineCount={3}>
          {option.name}
        </FittedLabel>
        <AppText variant="caption" color="secondaryText">
          {option.details.join('\n')}
        </AppText>
      </View>
      <Icon name="share-variant" color="accent" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  option: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.gap},
});
