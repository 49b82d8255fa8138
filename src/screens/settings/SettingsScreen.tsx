import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {FormCard} from '../../components/FormCard';
import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/layout';
import {DeleteAllRow} from '../backup/DeleteAllRow';
import {useAppNavigation} from '../routes';
import {PreferencesCard} from './PreferencesCard';
import {ThemeGallery} from './ThemeGallery';

export function SettingsScreen(): ReactElement {
  const {width} = useWindowDimensions();
  const {isLandscape} = useScreenLayout();
  const deleteCard = (
    <FormCard>
      <DeleteAllRow />
    </FormCard>
  );
  return (
    <Screen
      backdropColor="accent"
      header={<SettingsHeader />}
      isScrollable={!isLandscape}
      isFullWidth={isLandscape}
    >
      {isLandscape ? (
        <Row gap={spacing.margin} align="stretch" style={layoutStyles.fill}>
          <ScrollView style={styles.column} contentContainerStyle={styles.cards}>
            <PreferencesCard />
            {deleteCard}
          </ScrollView>
          <ScrollView style={styles.column}>
            <ThemeGallery maxWidth={width / 2} />
          </ScrollView>
        </Row>
      ) : (
        <>
          <PreferencesCard />
          <ThemeGallery maxWidth={Math.min(width, MAX_CONTENT_WIDTH)} />
          {deleteCard}
        </>
      )}
    </Screen>
  );
}

function SettingsHeader(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title="Settings"
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="information-outline"
          accessibilityLabel="About"
          onPress={() => navigation.navigate('About')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, flexBasis: 0},
  cards: {gap: spacing.gap},
});
