import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, en, registerTranslation} from 'react-native-paper-dates';

import {Sheet, SheetContent} from '../../../components/Sheet';
import {type LocalDate, toLocalDate} from '../../../domain/time/localDate';
import {spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

registerTranslation('en', en);

interface Props {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({date, onSelect, onClose}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Sheet onDismiss={onClose}>
      <SheetContent title="Event date" onClose={onClose}>
        <View style={[styles.calendar, {backgroundColor: colors.card}]}>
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
  // Calendar fills its parent. The height holds six weeks, and seven 46 pt days need the sheet's margins too.
  calendar: {height: 420, marginHorizontal: -spacing.margin, overflow: 'hidden'},
});
