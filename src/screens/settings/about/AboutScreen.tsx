import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {version} from '../../../../package.json';
import {AppText} from '../../../components/AppText';
import {ColumnsScreen} from '../../../components/ColumnsScreen';
import {FormCard} from '../../../components/FormCard';
import {MenuRow} from '../../../components/MenuRow';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SectionHeader} from '../../../components/SectionHeader';
import {spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import type {ScreenProps} from '../../routes';
import appIcon from './appIcon.png';
import licenses from './licenses.json';
import {PrivacyStatement} from './PrivacyStatement';

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const licensesCard = (
    <FormCard>
      <MenuRow
        icon="scale-balance"
        label="Licences"
        description={`${licenses.fonts.length} fonts and ${licenses.libraries.length} open-source libraries`}
        onPress={() => navigation.navigate('Licenses')}
      />
    </FormCard>
  );

  return (
    <ColumnsScreen
      backdropColor="accent"
      header={<ScreenHeader title="About" onBack={navigation.goBack} />}
      first={<AppIdentity />}
      second={
        <>
          <SectionHeader title="Privacy" />
          <PrivacyStatement />
          {licensesCard}
        </>
      }
    />
  );
}

function AppIdentity(): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={appIcon} style={[styles.icon, {borderColor: colors.outline}]} />
      <AppText variant="overline" color="accent">
        Paintball
      </AppText>
      <AppText variant="headline" isCentered>
        Tournament Timer
      </AppText>
      <AppText color="secondaryText" selectable>{`Version ${version}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center'},
  icon: {width: 120, height: 120, marginVertical: spacing.margin, borderWidth: 1, borderRadius: 28},
});
