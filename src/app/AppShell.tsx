import {observer} from 'mobx-react-lite';
import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {ModalHost} from '../components/AppModal';
import {layoutStyles} from '../components/layoutStyles';
import {useServices} from '../services/ServicesContext';
import {AppThemeProvider} from './AppThemeProvider';
import {ConfirmationHost} from './ConfirmationHost';
import {CueFlash} from './CueFlash';
import {NoticeHost} from './NoticeHost';
import {RootNavigator} from './RootNavigator';
import {SaveFailureBanner} from './SaveFailureBanner';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** The navigator with the layers that all screens share. One keyboard-avoiding view serves screens and sheets. */
export const AppShell = observer(function AppShell() {
  const {saveStore} = useServices();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The banner sits above the screens instead of covering a clock. It takes over the top inset, and the keyboard the bottom one.
  const screenInsets = {
    ...insets,
    top: saveStore.failureKind ? 0 : insets.top,
    bottom: isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    <AppThemeProvider>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <SaveFailureBanner />
        <SafeAreaInsetsContext value={screenInsets}>
          <ModalHost>
            <RootNavigator />
            <NoticeHost />
            <ConfirmationHost />
          </ModalHost>
        </SafeAreaInsetsContext>
      </KeyboardAvoidingView>
      <CueFlash />
    </AppThemeProvider>
  );
});
