import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';

import {AppModal} from '../components/AppModal';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {useServices} from '../services/ServicesContext';
import {radius, spacing} from '../theme/layout';

const MAX_DIALOG_WIDTH = 420;

/** A centered dialog, away from the control that opened it. Its backdrop ignores taps, so a double tap leaves it open. */
export const ConfirmationHost = observer(function ConfirmationHost() {
  const {confirmationStore, tapGuard} = useServices();
  const {request} = confirmationStore;
  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);
  if (!request) return null;

  function answerRequest(isConfirmed: boolean): void {
    tapGuard.blockTaps();
    confirmationStore.answerRequest(isConfirmed);
  }

  const cancelRequest = (): void => answerRequest(false);
  return (
    <AppModal maxWidth={MAX_DIALOG_WIDTH} ignoresBackdropTap onDismiss={cancelRequest}>
      <Card role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {request.title}
          </AppText>
          <AppText color="secondaryText">{request.message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button label={request.cancelLabel ?? 'Cancel'} onPress={cancelRequest} style={styles.action} />
          <Button
            label={request.confirmLabel}
            fill={request.isDestructive ? 'error' : 'accent'}
            onPress={() => answerRequest(true)}
            style={styles.action}
          />
        </View>
      </Card>
    </AppModal>
  );
});

const styles = StyleSheet.create({
  dialog: {flexShrink: 1, gap: 20, margin: spacing.margin, padding: 20, borderRadius: radius.sheet},
  content: {gap: spacing.small},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  action: {flexGrow: 1},
});
