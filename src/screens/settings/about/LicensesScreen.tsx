import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {CardSlice} from '../../../components/CardSlice';
import {MenuRow} from '../../../components/MenuRow';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Sheet, SheetContent} from '../../../components/Sheet';
import type {ScreenProps} from '../../routes';
import licenses from './licenses.json';

type LicenseNotice = (typeof licenses.libraries)[number];

const NOTICES = [...licenses.fonts, ...licenses.libraries];

export function LicensesScreen({navigation}: ScreenProps<'Licenses'>): ReactElement {
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Licences"
          subtitle="Fonts and libraries in this app"
          onBack={navigation.goBack}
        />
      }
    >
      <FlashList
        data={NOTICES}
        keyExtractor={notice => notice.name}
        renderItem={({item: notice, index}) => (
          <CardSlice isFirst={index === 0} isLast={index === NOTICES.length - 1}>
            <View style={styles.row}>
              <MenuRow
                icon={licenses.fonts.includes(notice) ? 'format-font' : 'package-variant-closed'}
                label={notice.name}
                description={notice.license}
                onPress={() => setSelectedNotice(notice)}
              />
            </View>
          </CardSlice>
        )}
      />
      {selectedNotice && <LicenseSheet notice={selectedNotice} onClose={() => setSelectedNotice(null)} />}
    </Screen>
  );
}

function LicenseSheet({notice, onClose}: {notice: LicenseNotice; onClose: () => void}): ReactElement {
  // iOS does not draw a single Text that is many screens tall.
  const paragraphs = licenses.texts[notice.textIndex]?.split('\n\n');
  return (
    <Sheet onDismiss={onClose}>
      <SheetContent title={notice.name} onClose={onClose}>
        <AppText variant="overline" color="accent">{`${notice.license} licence`}</AppText>
        {notice.copyright !== '' && <AppText variant="bodyStrong">{notice.copyright}</AppText>}
        {paragraphs?.map((paragraph, index) => (
          <AppText key={index} variant="caption" color="secondaryText">
            {paragraph}
          </AppText>
        ))}
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 14},
});
