import {type ReactElement, useCallback} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {useServices} from '../../../services/ServicesContext';
import {useFocusedQuery} from '../../common/useFocusedQuery';
import {useAppNavigation} from '../../routes';
import {ResumeButton} from '../ResumeButton';

interface Props {
  eventId: string;
  buttonStyle: StyleProp<ViewStyle>;
}

/** A button for corrections of the event's layout that process death left unsaved. */
export function UnsavedLayout({eventId, buttonStyle}: Props): ReactElement | null {
  const {eventRepository} = useServices();
  const navigation = useAppNavigation();
  const hasDraft = useFocusedQuery(
    useCallback(() => eventRepository.observeHasLayoutDraft(eventId), [eventRepository, eventId]),
  ).value;
  if (!hasDraft) return null;
  return (
    <ResumeButton
      label="Resume unsaved layout"
      detail="The board still uses the old one"
      onPress={() => navigation.navigate('EventLayout', {eventId})}
      style={buttonStyle}
    />
  );
}
