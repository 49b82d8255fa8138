import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {MAX_CONTENT_WIDTH, radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

const UNLOCK_PRESS_MS = 800;

interface Props {
  isLocked: boolean;
  onUnlock: () => void;
  children: ReactNode;
}

/** While locked, absorbs every tap and back gesture until a long press anywhere on the screen. */
export function TouchLock({isLocked, onUnlock, children}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {isLandscape} = useScreenLayout();
  const insets = useSafeAreaInsets();
  usePreventRemove(isLocked, () => undefined);

  return (
    <View style={layoutStyles.fill}>
      <View importantForAccessibility={isLocked ? 'no-hide-descendants' : 'auto'} style={layoutStyles.fill}>
        {children}
      </View>
      {isLocked && (
        <Pressable
          role="button"
          accessibilityLabel="Hold to unlock"
          accessibilityViewIsModal
          accessibilityActions={[{name: 'longpress', label: 'Unlock'}]}
          onAccessibilityAction={onUnlock}
          delayLongPress={UNLOCK_PRESS_MS}
          onLongPress={onUnlock}
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            {
              paddingRight: insets.right + spacing.margin,
              paddingBottom: Math.max(insets.bottom, spacing.gap),
              paddingLeft: insets.left + spacing.margin,
            },
          ]}
        >
          {({pressed}) => (
            <Row
              justify="center"
              style={[
                styles.bar,
                !isLandscape && styles.portraitBar,
                {backgroundColor: pressed ? colors.text : colors.break},
              ]}
            >
              <Icon name="lock" color="onFill" />
              <AppText variant="button" color="onFill" style={layoutStyles.shrink}>
                {pressed ? 'Keep holding' : 'Hold to unlock'}
              </AppText>
            </Row>
          )}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end'},
  bar: {minHeight: 66, borderRadius: radius.control},
  portraitBar: {width: '100%', maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.margin, alignSelf: 'center'},
});
