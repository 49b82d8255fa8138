import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {layoutStyles} from '../../../components/layoutStyles';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {spacing} from '../../../theme/layout';
import {AdjustForm} from './AdjustForm';
import {PauseButton} from './ClockButtons';
import {MainClock, MatchPhasePill} from './MainClock';

/** Shows the form beside the running clock and "Pause", never over them. */
export function AdjustLayout({onClose}: {onClose: () => void}): ReactElement {
  const {isLandscape, isShort} = useScreenLayout();
  usePreventRemove(true, onClose);

  return (
    <Screen
      isScrollable={false}
      isFullWidth={isLandscape}
      backdropColor="accent"
      header={
        !isShort && (
          <ScreenHeader title="Adjust" subtitle="Nothing changes until you tap Apply" onBack={onClose} />
        )
      }
    >
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={[styles.clock, isLandscape && layoutStyles.halfColumn]}>
          <MatchPhasePill />
          <MainClock />
          <PauseButton />
        </View>
        <ScrollView
          style={isLandscape ? layoutStyles.halfColumn : styles.portraitForm}
          contentContainerStyle={styles.formContent}
        >
          <AdjustForm onClose={onClose} />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, gap: spacing.gap, paddingTop: spacing.gap},
  landscapeBody: {flexDirection: 'row'},
  clock: {flexGrow: 1, gap: spacing.small},
  portraitForm: {flexGrow: 0},
  formContent: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.small},
});
