import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Row} from '../../components/Row';
import {SegmentedControl, type SegmentOption} from '../../components/SegmentedControl';
import {useScreenLayout} from '../../components/useScreenLayout';
import type {LengthUnit} from '../../domain/settings/settings';
import {useServices} from '../../services/ServicesContext';

const CONTROL_WIDTH = 168;

const UNIT_OPTIONS: SegmentOption<LengthUnit>[] = [
  {value: 'feet', label: 'Feet'},
  {value: 'metres', label: 'Metres'},
];

export const LengthUnitRow = observer(function LengthUnitRow() {
  const {settingsStore} = useServices();
  const {fontScale} = useScreenLayout();
  return (
    <Row justify="space-between" style={styles.row}>
      <AppText>Field units</AppText>
      <View style={[styles.control, {width: CONTROL_WIDTH * fontScale}]}>
        <SegmentedControl
          accessibilityLabel="Field units"
          options={UNIT_OPTIONS}
          value={settingsStore.settings.lengthUnit}
          onChange={lengthUnit => settingsStore.updateSettings({lengthUnit})}
        />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', paddingVertical: 6},
  control: {maxWidth: '100%'},
});
