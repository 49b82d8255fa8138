import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {parseInteger} from '../domain/text/numbers';
import {formatCountdown, MINUTE_MS, SECOND_MS} from '../domain/time/duration';
import {fontFamilies, getMaxFontScale} from '../theme/typography';
import {AppText} from './AppText';
import {Button} from './Button';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';
import {SheetContent} from './Sheet';
import {TextField} from './TextField';

const INPUT_FONT_SIZE = 40;

/** The value is the sum of each input's number times its multiplier. */
const INPUTS = {
  count: [{label: 'Number', multiplier: 1}],
  duration: [
    {label: 'Minutes', multiplier: MINUTE_MS},
    {label: 'Seconds', multiplier: SECOND_MS},
  ],
};

export type NumberKind = keyof typeof INPUTS;

interface Props {
  label: string;
  kind: NumberKind;
  hint: string;
  initialValue: number | null;
  canBeOff?: boolean;
  onSubmit: (value: number | null) => void;
  onClose: () => void;
}

function formatInputTexts(kind: NumberKind, value: number | null): string[] {
  if (value === null) return INPUTS[kind].map(() => '');
  return kind === 'duration' ? formatCountdown(value).split(':') : [String(value)];
}

/** An empty input counts as 0. */
function parseInputText(text = ''): number {
  return text.trim() === '' ? 0 : parseInteger(text);
}

export function NumberEntryForm({
  label,
  kind,
  hint,
  initialValue,
  canBeOff,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const [texts, setTexts] = useState(() => formatInputTexts(kind, initialValue));
  const value = INPUTS[kind].reduce(
    (sum, input, index) => sum + parseInputText(texts[index]) * input.multiplier,
    0,
  );

  function submitValue(): void {
    if (!Number.isNaN(value)) onSubmit(value);
  }

  const footer = (
    <Row>
      {canBeOff && <Button label="Turn off" onPress={() => onSubmit(null)} style={layoutStyles.fill} />}
      <Button label="Done" fill="accent" onPress={submitValue} style={layoutStyles.fill} />
    </Row>
  );
  return (
    <SheetContent title={label} onClose={onClose} footer={footer}>
      <Row align="flex-start">
        {INPUTS[kind].map((input, index) => (
          <TextField
            key={input.label}
            label={input.label}
            value={texts[index] ?? ''}
            onChangeText={text =>
              setTexts(texts.map((current, textIndex) => (textIndex === index ? text : current)))
            }
            error={Number.isNaN(parseInputText(texts[index])) ? 'Use whole numbers only.' : undefined}
            placeholder="0"
            inputMode="numeric"
            // With a return key type, iOS adds a second "Done" above the number pad.
            returnKeyType={undefined}
            maxLength={4}
            autoFocus={index === 0}
            selectTextOnFocus
            onSubmitEditing={submitValue}
            style={layoutStyles.fill}
            inputStyle={styles.input}
            maxFontSizeMultiplier={getMaxFontScale(INPUT_FONT_SIZE)}
          />
        ))}
      </Row>
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 54, fontFamily: fontFamilies.condensedBold, fontSize: INPUT_FONT_SIZE},
});
