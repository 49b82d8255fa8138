import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {layoutStyles} from '../components/layoutStyles';
import {Row} from '../components/Row';
import {useServices} from '../services/ServicesContext';
import {MIN_TOUCH_SIZE, radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';

/** Keeps notices above a screen's primary action. */
const FOOTER_CLEARANCE = 88;

export const NoticeHost = observer(function NoticeHost() {
  const {noticeStore} = useServices();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.contentColumn, styles.host, {bottom: insets.bottom + FOOTER_CLEARANCE}]}>
      {noticeStore.notices.map(notice => (
        <Row
          key={notice.id}
          style={[
            styles.notice,
            !notice.revertChange && styles.passiveNotice,
            {backgroundColor: colors.text},
          ]}
        >
          <AppText aria-live="polite" variant="bodyStrong" color="onFill" style={styles.message}>
            {notice.message}
          </AppText>
          {notice.revertChange && (
            <Button
              label="Undo"
              icon="undo"
              size="small"
              fill="text"
              onPress={() => noticeStore.undoChange(notice)}
            />
          )}
        </Row>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    pointerEvents: 'box-none',
  },
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.margin,
    paddingRight: spacing.tiny,
    borderRadius: radius.button,
  },
  passiveNotice: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: spacing.small},
});
