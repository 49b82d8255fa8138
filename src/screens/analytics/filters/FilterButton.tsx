import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {radius, spacing} from '../../../theme/layout';
import {fontFamilies} from '../../../theme/typography';
import {type OptionListProps, OptionSheet} from './OptionSheet';

const MIN_REQUIRED_FILTER_WIDTH = 84;

interface Props<Value> extends OptionListProps<Value> {
  /** A shorter form of `title`. */
  caption?: string;
  /** A filter that is always set. It is never highlighted, and takes the width that the others leave. */
  isRequired?: boolean;
}

/** Shows a filter's name above its value, compactly enough for four in one row, and opens its options. */
export function FilterButton<Value extends string | undefined>(props: Props<Value>): ReactElement {
  const {title, options, value, onSelect, caption = title, isRequired} = props;
  const {fontScale} = useScreenLayout();
  const isHighlighted = !isRequired && value !== undefined;
  const [isOpen, setIsOpen] = useState(false);
  const {label = title, shortLabel} = options.find(option => option.value === value) ?? {};
  const captionColor = isHighlighted ? 'onFill' : 'secondaryText';
  return (
    <>
      <Touchable
        accessibilityLabel={`${title}, ${label}`}
        fill={isHighlighted ? 'text' : 'control'}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          isHighlighted && layoutStyles.shrink,
          isRequired && {flexBasis: MIN_REQUIRED_FILTER_WIDTH * fontScale},
        ]}
      >
        <Row gap={0} justify="space-between">
          <AppText variant="label" color={captionColor}>
            {caption}
          </AppText>
          <Icon name="menu-down" size={17} color={captionColor} />
        </Row>
        <AppText color={isHighlighted ? 'onFill' : 'text'} numberOfLines={1} style={styles.value}>
          {shortLabel ?? label}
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
    justifyContent: 'center',
    paddingLeft: spacing.small,
    paddingRight: spacing.tiny,
    paddingVertical: spacing.tiny,
    borderRadius: radius.control,
  },
  value: {fontFamily: fontFamilies.condensedSemiBold},
});
