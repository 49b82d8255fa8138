import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Calendar, en, registerTranslation} from 'react-native-paper-dates';

import {Sheet, SheetContent} from '../../../components/Sheet';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {type LocalDate, toLocalDate} from '../../../domain/time/localDate';
import {radius, spacing} from '../../../theme/layout';
import {fontFamilies} from '../../../theme/typography';
import {useAppTheme} from '../../../theme/useAppTheme';

registerTranslation('en', en);

const CALENDAR_FONT = {fontFamily: fontFamilies.condensedBold, fontSize: 20, lineHeight: 24};

interface Props {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({date, onSelect, onClose}: Props): ReactElement {
  const {isNarrow} = useScreenLayout();
  const theme = useAppTheme();
  // Calendar sets its days in bodySmall and its month in titleSmall.
  const calendarTheme = {
    ...theme,
    fonts: {
      ...theme.fonts,
      bodySmall: {...theme.fonts.bodySmall, ...CALENDAR_FONT},
      titleSmall: {...theme.fonts.titleSmall, ...CALENDAR_FONT},
    },
  };
  return (
    <Sheet onDismiss={onClose}>
      <SheetContent title="Event date" onClose={onClose}>
        <View
          style={[styles.calendar, isNarrow && styles.narrowCalendar, {backgroundColor: theme.colors.card}]}
        >
          <ThemeProvider theme={calendarTheme}>
            <Calendar
              locale="en"
              mode="single"
              date={parseISO(date)}
              onChange={change => change.date && onSelect(toLocalDate(change.date))}
            />
          </ThemeProvider>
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
