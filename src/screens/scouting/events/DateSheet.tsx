import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, en, registerTranslation} from 'react-native-paper-dates';

import {Sheet, SheetContent} from '../../../components/Sheet';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {type LocalDate, toLocalDate} from '../../../domain/time/localDate';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

registerTranslation('en', en);

interface Props {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({date, onSelect, onClose}: Props): ReactElement {
  const {isNarrow} = useScreenLayout();
  const {colors} = useAppTheme();
  return (
    <Sheet onDismiss={onClose}>
      <SheetContent title="Event date" onClose={onClose}>
        <View style={[styles.calendar, isNarrow && styles.narrowCalendar, {backgroundColor: colors.card}]}>
          <Calendar
            locale="en"
            mode="single"
            date={parseISO(date)}
            onChange={change => change.date && onSelect(toLocalDate(change.date))}
          />
        </View>
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Calendar fills its parent. This height holds a month of six weeks.
  calendar: {height: 420, borderRadius: radius.card, overflow: 'hidden'},
  // Seven days of 46 pt need the sheet's margins too.
  narrowCalendar: {marginHorizontal: -spacing.margin},
});
