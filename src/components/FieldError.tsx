import type {ReactElement} from 'react';
import {StyleSheet, type TextProps} from 'react-native';

import {spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';

/** The validation message of a form field. Renders nothing without a message. */
export function FieldError({message, ...textProps}: TextProps & {message?: string}): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Row gap={6} style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText
        {...textProps}
        role="alert"
        aria-live="polite"
        variant="label"
        color="error"
        style={layoutStyles.shrink}
      >
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  error: {paddingVertical: spacing.tiny},
});
