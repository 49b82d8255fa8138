import {compareStructural} from 'mobx';
import {type ReactElement, useState} from 'react';

import {AdaptiveColumns} from '../../../components/AdaptiveColumns';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {StoredSetups} from '../../../database/MatchSetupRepository';
import {RULE_SETS} from '../../../domain/match/matchConfig';
import {RULE_SET_LABELS} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import {
  clearDefaultTeamNames,
  isMatchConfigValid,
  loadDefaults,
  type MatchSetup,
} from '../../../domain/match/matchSetup';
import {useServices} from '../../../services/ServicesContext';
import {QueryView} from '../../common/QueryView';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useQuery} from '../../common/useQuery';
import type {ScreenProps} from '../../routes';
import {useMatchStart} from '../useMatchStart';
import {DefaultsButtons} from './DefaultsButtons';
import {LeagueRules} from './LeagueRules';
import {ModePicker} from './ModePicker';
import type {SetupSectionProps} from './SetupSectionProps';
import {TeamNameFields} from './TeamNameFields';
import {TimingFields} from './TimingFields';

const RULE_SET_OPTIONS = RULE_SETS.map(value => ({value, label: RULE_SET_LABELS[value]}));

export function MatchSetupScreen({navigation}: ScreenProps<'MatchSetup'>): ReactElement {
  const {matchSetupRepository} = useServices();
  const {hasColumns} = useScreenLayout();
  const query = useQuery(() => matchSetupRepository.observeSetups(), [matchSetupRepository]);
  const [editedSetup, setEditedSetup] = useState<MatchSetup | null>(null);
  const initialSetup = query.value && clearDefaultTeamNames(query.value.lastSetup);
  const setup = editedSetup ?? initialSetup;
  const disableDiscardGuard = useDiscardGuard({
    hasUnsavedChanges: !compareStructural(setup?.teamNames, initialSetup?.teamNames),
    message: 'The team names you typed will be lost.',
  });
  const startMatch = useMatchStart(disableDiscardGuard);

  const historyButton = (
    <IconButton
      icon="history"
      accessibilityLabel="Match history"
      onPress={() => navigation.navigate('MatchHistory')}
    />
  );
  return (
    <Screen
      isFullWidth={hasColumns}
      header={<ScreenHeader title="Match Setup" onBack={navigation.goBack} actions={historyButton} />}
      footer={
        setup && (
          <Button
            label="Start match"
            icon="play"
            fill="accent"
            size="large"
            disabled={!isMatchConfigValid(setup.config)}
            onPress={() => startMatch(setup)}
          />
        )
      }
    >
      <QueryView query={query}>
        {stored => setup && <SetupForm setup={setup} stored={stored} onChange={setEditedSetup} />}
      </QueryView>
    </Screen>
  );
}

interface FormProps extends SetupSectionProps {
  stored: StoredSetups;
}

function SetupForm(props: FormProps): ReactElement {
  return <AdaptiveColumns first={<MatchupFields {...props} />} second={<RuleFields {...props} />} />;
}

function MatchupFields({setup, stored, onChange}: FormProps): ReactElement {
  return (
    <>
      <ModePicker setup={setup} onSelect={mode => onChange(loadDefaults({...setup, mode}, stored.presets))} />
      <SegmentedControl
        accessibilityLabel="Rule set"
        options={RULE_SET_OPTIONS}
        value={setup.formatName === null ? setup.ruleSet : null}
        onChange={ruleSet => onChange(loadDefaults({...setup, ruleSet}, stored.presets))}
      />
      <TeamNameFields setup={setup} onChange={onChange} matchIndex={0} />
      {setup.isSplitDeck && <TeamNameFields setup={setup} onChange={onChange} matchIndex={1} />}
    </>
  );
}

function RuleFields({setup, stored, onChange}: FormProps): ReactElement {
  return (
    <>
      <TimingFields setup={setup} onChange={onChange} />
      {MODE_TRAITS[setup.mode].hasLeagueRules && (
        <LeagueRules setup={setup} onChange={onChange} savedFormats={stored.savedFormats} />
      )}
      {setup.formatName === null && <DefaultsButtons setup={setup} onChange={onChange} />}
    </>
  );
}
