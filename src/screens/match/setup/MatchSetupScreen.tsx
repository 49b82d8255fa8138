import {type ReactElement, useEffect, useState} from 'react';

import {Button} from '../../../components/Button';
import {ColumnsScreen} from '../../../components/ColumnsScreen';
import {IconButton} from '../../../components/IconButton';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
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
import {PendingScreen} from '../../common/PendingScreen';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useQuery} from '../../common/useQuery';
import {useAppNavigation} from '../../routes';
import {useMatchStart} from '../useMatchStart';
import {DefaultsButtons} from './DefaultsButtons';
import {LeagueRules} from './LeagueRules';
import {ModePicker} from './ModePicker';
import type {SetupSectionProps} from './SetupSectionProps';
import {TeamNameFields} from './TeamNameFields';
import {TimingFields} from './TimingFields';

const RULE_SET_OPTIONS = RULE_SETS.map(value => ({value, label: RULE_SET_LABELS[value]}));

export function MatchSetupScreen(): ReactElement {
  const {matchSetupRepository} = useServices();
  const query = useQuery(() => matchSetupRepository.observeSetups(), [matchSetupRepository]);
  return query.value ? (
    <SetupForm stored={query.value} />
  ) : (
    <PendingScreen title="Match Setup" query={query} />
  );
}

function SetupForm({stored}: {stored: StoredSetups}): ReactElement {
  const {matchStore} = useServices();
  const navigation = useAppNavigation();
  const startMatch = useMatchStart();
  const [editedSetup, setEditedSetup] = useState<MatchSetup | null>(null);
  const setup = editedSetup ?? clearDefaultTeamNames(stored.lastSetup);
  const isValid = isMatchConfigValid(setup.config);
  const formProps = {setup, stored, onChange: setEditedSetup};

  useDiscardGuard({
    hasUnsavedChanges: !isValid,
    message: 'A value is out of range, so this setup cannot be kept.',
  });
  // Going back keeps the setup for Home's "Start". A match that starts resets the stack, and stores its own setup.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({data}) => {
        if (editedSetup && isValid && data.action.type !== 'RESET') matchStore.saveLastSetup(editedSetup);
      }),
    [navigation, matchStore, editedSetup, isValid],
  );

  const historyButton = (
    <IconButton
      icon="history"
      accessibilityLabel="Match history"
      onPress={() => navigation.navigate('MatchHistory')}
    />
  );

  return (
    <ColumnsScreen
      header={<ScreenHeader title="Match Setup" onBack={navigation.goBack} actions={historyButton} />}
      first={<MatchupFields {...formProps} />}
      second={<RuleFields {...formProps} />}
      footer={
        <Button
          label="Start match"
          icon="play"
          fill="accent"
          size="large"
          disabled={!isValid}
          onPress={() => startMatch(setup)}
        />
      }
      footerColumn="second"
    />
  );
}

interface FormProps extends SetupSectionProps {
  stored: StoredSetups;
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
      {setup.formatName === null && (
        <DefaultsButtons setup={setup} onChange={onChange} presets={stored.presets} />
      )}
    </>
  );
}
