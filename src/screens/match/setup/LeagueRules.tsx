import {compareStructural} from 'mobx';
import {type ReactElement, useState} from 'react';

import {FormCard} from '../../../components/FormCard';
import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {NumberField} from '../../../components/NumberField';
import {SwitchRow} from '../../../components/SwitchRow';
import {BUILT_IN_LEAGUE_FORMATS, findFormatByName} from '../../../domain/match/leagueFormats';
import {type LeagueFormat, TIMEOUT_COUNT_RANGE} from '../../../domain/match/matchConfig';
import {type MatchSetup, validateMatchConfig} from '../../../domain/match/matchSetup';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCount} from '../../../domain/text/numbers';
import {FormatPickerSheet} from './FormatPickerSheet';
import {bindConfigField, type SetupSectionProps} from './SetupSectionProps';
import {COUNT_FIELD, DURATION_FIELD} from './TimingFields';

function describeFormat({formatName, config}: MatchSetup, savedFormats: readonly LeagueFormat[]): string {
  if (formatName === null) return 'NXL divisions, or your own';
  const format = findFormatByName([...savedFormats, ...BUILT_IN_LEAGUE_FORMATS], formatName);
  return compareStructural(format?.config, config) ? formatName : `${formatName} (edited)`;
}

function describeRules({config, isSplitDeck}: MatchSetup): string {
  return joinLabels([
    config.mercyLead === null ? 'Mercy off' : `Mercy at ${config.mercyLead}`,
    formatCount(config.timeoutCount, 'timeout'),
    `Overtime ${config.hasOvertime ? 'on' : 'off'}`,
    isSplitDeck && 'Split deck',
  ]);
}

export function LeagueRules({
  savedFormats,
  ...props
}: SetupSectionProps & {savedFormats: readonly LeagueFormat[]}): ReactElement {
  const {setup, onChange} = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isOpenedByUser, setIsOpenedByUser] = useState(false);
  const errors = validateMatchConfig(setup.config);
  // A field with an error stays visible.
  const isExpanded =
    isOpenedByUser || Boolean(errors.mercyLead ?? errors.timeoutCount ?? errors.changeoverMs);
  const hasChangeover = setup.isSplitDeck || errors.changeoverMs !== undefined;

  return (
    <>
      <FormCard>
        <MenuRow
          label="League format"
          description={describeFormat(setup, savedFormats)}
          onPress={() => setIsPickerOpen(true)}
        />
        <MenuRow
          label="More rules"
          description={describeRules(setup)}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
          onPress={() => setIsOpenedByUser(!isExpanded)}
        />
        {isExpanded && (
          <NumberField
            label="Mercy lead"
            canBeOff
            {...COUNT_FIELD}
            {...bindConfigField(props, 'mercyLead')}
          />
        )}
        {isExpanded && (
          <NumberField
            label="Timeouts"
            kind="count"
            range={TIMEOUT_COUNT_RANGE}
            {...bindConfigField(props, 'timeoutCount')}
          />
        )}
        {isExpanded && (
          <SwitchRow
            label="Overtime"
            description="A tie goes to sudden death, then one-on-one"
            {...bindConfigField(props, 'hasOvertime')}
          />
        )}
        {isExpanded && (
          <SwitchRow
            label="Split deck"
            description="Two matches alternate points"
            value={setup.isSplitDeck}
            onChange={isSplitDeck => onChange({...setup, isSplitDeck})}
          />
        )}
        {isExpanded && hasChangeover && (
          <NumberField label="Changeover" {...DURATION_FIELD} {...bindConfigField(props, 'changeoverMs')} />
        )}
      </FormCard>
      {isPickerOpen && (
        <FormatPickerSheet {...props} savedFormats={savedFormats} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
