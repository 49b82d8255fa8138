import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {IconButton} from '../components/IconButton';
import {layoutStyles} from '../components/layoutStyles';
import {Row} from '../components/Row';
import {useServices} from '../services/ServicesContext';
import {spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';

const MESSAGES = {
  storageFull: 'Storage full — nothing was lost from the current screen',
  other: 'Could not save — nothing was lost from the current screen',
};

export const SaveFailureBanner = observer(function SaveFailureBanner() {
  const {saveStore, tapGuard} = useServices();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  if (!saveStore.failureKind) return null;

  const frameStyle = {
    backgroundColor: colors.break,
    paddingTop: insets.top + spacing.tiny,
    paddingLeft: insets.left + spacing.margin,
    paddingRight: insets.right,
  };
  return (
    <Row gap={spacing.tiny} style={[styles.banner, frameStyle]}>
      <AppText role="alert" aria-live="assertive" variant="label" color="onFill" style={layoutStyles.fill}>
        {MESSAGES[saveStore.failureKind]}
      </AppText>
      <Button
        label="Retry"
        size="small"
        fill="onFill"
        color="break"
        onPress={tapGuard.guardHandler(() => saveStore.retryFailures())}
      />
      <IconButton
        icon="close"
        color="onFill"
        accessibilityLabel="Dismiss"
        onPress={() => saveStore.dismissFailures()}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  banner: {paddingBottom: spacing.tiny},
});
