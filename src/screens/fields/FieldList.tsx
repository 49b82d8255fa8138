import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {FieldThumbnail} from '../../components/field/FieldThumbnail';
import {useScreenLayout} from '../../components/useScreenLayout';
import type {TemplateDraft} from '../../database/FieldRepository';
import {createBuiltInFieldTemplates} from '../../domain/field/builtInFieldTemplates';
import type {FieldTemplate} from '../../domain/field/fieldLayout';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/layout';
import {QueryView} from '../common/QueryView';
import {useFocusedQuery} from '../common/useFocusedQuery';
import {useAppNavigation} from '../routes';
import {FieldCard} from './FieldCard';
import {FieldMenu} from './FieldMenu';

/** The content of the Fields tab. */
export function FieldList(): ReactElement {
  const {fieldRepository} = useServices();
  const query = useFocusedQuery(
    useCallback(() => fieldRepository.observeTemplatesAndDrafts(), [fieldRepository]),
  );
  return (
    <QueryView query={query}>
      {({templates, drafts}) =>
        templates.length + drafts.length === 0 ? (
          <NoFields />
        ) : (
          <FieldCards templates={templates} drafts={drafts} />
        )
      }
    </QueryView>
  );
}

function NoFields(): ReactElement {
  const {isShort} = useScreenLayout();
  const [example] = createBuiltInFieldTemplates();
  return (
    <EmptyState
      picture={
        <View style={styles.tilted}>
          {example && <FieldThumbnail layout={example.layout} maxWidth={isShort ? 104 : 200} />}
        </View>
      }
      title="No fields yet"
      message="Place one half of a layout, and the other half is mirrored for you."
    />
  );
}

function FieldCards({
  templates,
  drafts,
}: {
  templates: FieldTemplate[];
  drafts: TemplateDraft[];
}): ReactElement {
  const navigation = useAppNavigation();
  const [menuTemplate, setMenuTemplate] = useState<FieldTemplate | null>(null);
  const draftIds = new Set(drafts.map(draft => draft.id));
  const entries = [
    ...drafts.map(field => ({field, openMenu: null})),
    ...templates
      .filter(({id}) => !draftIds.has(id))
      .map(field => ({field, openMenu: () => setMenuTemplate(field)})),
  ];

  // A saved, renamed or duplicated field moves to the top, which may be scrolled out of view.
  const listRef = useRef<FlashListRef<(typeof entries)[number]>>(null);
  const firstId = entries[0]?.field.id;
  useEffect(() => listRef.current?.scrollToTop({animated: true}), [firstId]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={({field}) => field.id}
        renderItem={({item: {field, openMenu}}) => (
          <FieldCard
            field={field}
            onPress={() => navigation.navigate('FieldEditor', {templateId: field.id})}
            onMenuPress={openMenu}
          />
        )}
        maintainVisibleContentPosition={{disabled: true}}
      />
      {menuTemplate && (
        <FieldMenu template={menuTemplate} templates={templates} onClose={() => setMenuTemplate(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tilted: {marginHorizontal: spacing.gap, transform: [{rotate: '-6deg'}]},
});
