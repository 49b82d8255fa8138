import {observer} from 'mobx-react-lite';
import {KeyboardAvoidingView, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {layoutStyles} from '../components/layoutStyles';
import {useServices} from '../services/ServicesContext';
import {AppThemeProvider} from './AppThemeProvider';
import {ConfirmationHost} from './ConfirmationHost';
import {CueFlash} from './CueFlash';
import {NoticeHost} from './NoticeHost';
import {RootNavigator} from './RootNavigator';
import {SaveFailureBanner} from './SaveFailureBanner';

/** The navigator with the layers that all screens share. One keyboard-avoiding view serves screens and sheets. */
export const AppShell = observer(function AppShell() {
  const {saveStore} = useServices();
  const insets = useSafeAreaInsets();
  // The banner sits above the screens instead of covering a clock, and takes over the top inset.
  const screenInsets = saveStore.failureKind ? {...insets, top: 0} : insets;

  return (
    <AppThemeProvider>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <SaveFailureBanner />
        <SafeAreaInsetsContext value={screenInsets}>
          <View style={layoutStyles.fill}>
            <Portal.Host>
              <RootNavigator />
              <NoticeHost />
              <ConfirmationHost />
            </Portal.Host>
          </View>
        </SafeAreaInsetsContext>
      </KeyboardAvoidingView>
      <CueFlash />
    </AppThemeProvider>
  );
});
