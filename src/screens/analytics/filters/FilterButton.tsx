import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {radius, spacing} from '../../../theme/layout';
import {fontFamilies} from '../../../theme/typography';
import {type OptionListProps, OptionSheet} from './OptionSheet';

interface Props<Value> extends OptionListProps<Value> {
  /** A shorter form of `title`. */
  caption?: string;
  /** Defaults to whether `value` is set. */
  isHighlighted?: boolean;
}

/** Shows a filter's name above its value, compactly enough for four in one row, and opens its options. */
export function FilterButton<Value extends string | undefined>(props: Props<Value>): ReactElement {
  const {title, options, value, onSelect, caption = title, isHighlighted = value !== undefined} = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  const captionColor = isHighlighted ? 'onFill' : 'secondaryText';
  return (
    <>
      <Touchable
        accessibilityLabel={`${title}, ${label}`}
        fill={isHighlighted ? 'text' : 'control'}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Row gap={0} justify="space-between">
          <AppText variant="label" color={captionColor}>
            {caption}
          </AppText>
          <Icon name="menu-down" size={17} color={captionColor} />
        </Row>
        <AppText color={isHighlighted ? 'onFill' : 'text'} numberOfLines={1} style={styles.value}>
          {label}
        </AppText>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: 180,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radius.control,
  },
  value: {fontFamily: fontFamilies.condensedSemiBold},
});
