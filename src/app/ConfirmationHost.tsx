import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {useServices} from '../services/ServicesContext';
import {radius, spacing} from '../theme/layout';

/** A centred dialog, away from the control that opened it. Its backdrop ignores taps, so a double tap leaves it open. */
export const ConfirmationHost = observer(function ConfirmationHost() {
  const {confirmationStore} = useServices();
  const {request} = confirmationStore;
  if (!request) return null;

  const cancelRequest = (): void => confirmationStore.answerRequest(false);
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={cancelRequest}
        contentContainerStyle={styles.surface}
      >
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
              onPress={() => confirmationStore.answerRequest(true)}
              style={styles.action}
            />
          </View>
        </Card>
      </Modal>
    </Portal>
  );
});

const styles = StyleSheet.create({
  surface: {alignSelf: 'center', width: '100%', maxWidth: 420, maxHeight: '100%', padding: spacing.margin},
  dialog: {flexShrink: 1, gap: 20, padding: 20, borderRadius: radius.sheet},
  content: {gap: spacing.small},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  action: {flexGrow: 1},
});
