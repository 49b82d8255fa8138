import type {ReactElement} from 'react';

import {AppText, type AppTextProps} from './AppText';
import {useScreenLayout} from './useScreenLayout';

/** Longer text could shrink until it is illegible, because phones apply no useful minimum. It is truncated instead. */
const MAX_FITTED_LENGTH = 24;

interface Props extends AppTextProps {
  children: string;
  maxLineCount?: number;
}

/** A short label or name. Where a large system font would break a word or exceed `maxLineCount`, it shrinks instead. */
export function FittedLabel({maxLineCount = 2, ...textProps}: Props): ReactElement {
  const {fontScale} = useScreenLayout();
  const isFitted = fontScale > 1 && textProps.children.length <= MAX_FITTED_LENGTH;
  const wordCount = textProps.children.split(/\s/).length;
  return (
    <AppText
      isCentered
      numberOfLines={isFitted ? Math.min(wordCount, maxLineCount) : maxLineCount}
      adjustsFontSizeToFit={isFitted}
      {...textProps}
    />
  );
}
