import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {ModalHost} from '../components/AppModal';
import {KeyboardFrame, useKeyboardStatus} from '../components/KeyboardFrame';
import {layoutStyles} from '../components/layoutStyles';
import {useServices} from '../services/ServicesContext';
import {AppThemeProvider} from './AppThemeProvider';
import {ConfirmationHost} from './ConfirmationHost';
import {CueFlash} from './CueFlash';
import {NoticeHost} from './NoticeHost';
import {RootNavigator} from './RootNavigator';
import {SaveFailureBanner} from './SaveFailureBanner';

export function AppShell(): ReactElement {
  return (
    <AppThemeProvider>
      <KeyboardFrame>
        <ScreenLayers />
      </KeyboardFrame>
      <CueFlash />
    </AppThemeProvider>
  );
}

/** The navigator with the layers that all screens share. */
const ScreenLayers = observer(function ScreenLayers() {
  const {saveStore, noticeStore} = useServices();
  const insets = useSafeAreaInsets();
  // The banner sits above the screens instead of covering a clock. It takes over the top inset, and the keyboard the bottom one.
  const screenInsets = {
    ...insets,
    top: saveStore.failureKind ? 0 : insets.top,
    bottom: useKeyboardStatus() === 'closed' ? insets.bottom : 0,
  };

  return (
    <View onTouchStart={() => noticeStore.dismissPassiveNotices()} style={layoutStyles.fill}>
      <SaveFailureBanner />
      <SafeAreaInsetsContext value={screenInsets}>
        <ModalHost>
          <RootNavigator />
          <NoticeHost />
          <ConfirmationHost />
        </ModalHost>
      </SafeAreaInsetsContext>
    </View>
  );
});
