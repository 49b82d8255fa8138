import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {FormCard} from '../../../components/FormCard';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {RadioRow} from '../../../components/RadioRow';
import {Row} from '../../../components/Row';
import {Sheet, SheetContent} from '../../../components/Sheet';
import {BUILT_IN_LEAGUE_FORMATS} from '../../../domain/match/leagueFormats';
import type {LeagueFormat, MatchConfig} from '../../../domain/match/matchConfig';
import {formatTiming} from '../../../domain/match/matchLabels';
import {isMatchConfigValid} from '../../../domain/match/matchSetup';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCountdown} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import {SaveFormatSheet} from './SaveFormatSheet';
import type {SetupSectionProps} from './SetupSectionProps';

interface Props extends SetupSectionProps {
  savedFormats: readonly LeagueFormat[];
  onClose: () => void;
}

function describeConfig(config: MatchConfig): string {
  return joinLabels([
    formatTiming({mode: 'xball', config}),
    config.pointBreakMs !== null && `Break ${formatCountdown(config.pointBreakMs)}`,
    config.hasOvertime && 'Overtime',
  ]);
}

export function FormatPickerSheet({setup, onChange, savedFormats, onClose}: Props): ReactElement {
  const [isNaming, setIsNaming] = useState(false);

  function selectFormat({name, config}: LeagueFormat): void {
    onChange({...setup, formatName: name, config});
    onClose();
  }

  if (isNaming) {
    return (
      <SaveFormatSheet
        config={setup.config}
        description={describeConfig(setup.config)}
        savedFormats={savedFormats}
        onSaved={selectFormat}
        onClose={() => setIsNaming(false)}
      />
    );
  }

  const saveButton = (
    <Button
      label="Save current rules"
      icon="plus"
      disabled={!isMatchConfigValid(setup.config)}
      onPress={() => setIsNaming(true)}
    />
  );
  return (
    <Sheet onDismiss={onClose}>
      <SheetContent title="League format" onClose={onClose} footer={saveButton}>
        <AppText variant="caption" color="secondaryText">
          Check your event’s rule book: formats change. You can edit every value after you pick one.
        </AppText>
        <FormCard>
          {[...savedFormats, ...BUILT_IN_LEAGUE_FORMATS].map(format => (
            <Row key={format.id}>
              <View style={layoutStyles.fill}>
                <RadioRow
                  isSelected={format.name === setup.formatName}
                  label={format.name}
                  description={describeConfig(format.config)}
                  onPress={() => selectFormat(format)}
                />
              </View>
              {savedFormats.includes(format) && <DeleteFormatButton format={format} />}
            </Row>
          ))}
        </FormCard>
      </SheetContent>
    </Sheet>
  );
}

function DeleteFormatButton({format}: {format: LeagueFormat}): ReactElement {
  const {matchSetupRepository, confirmationStore} = useServices();
  const deleteFormat = useSave(() => matchSetupRepository.deleteFormat(format.id));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmationStore.requestConfirmation({
      title: `Delete ${format.name}?`,
      message: 'Matches played in this format stay in the history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteFormat();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="secondaryText"
      accessibilityLabel={`Delete ${format.name}`}
      onPress={confirmDeletion}
    />
  );
}
