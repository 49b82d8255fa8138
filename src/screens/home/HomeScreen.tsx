import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useScreenLayout} from '../../components/useScreenLayout';
import {spacing} from '../../theme/layout';
import {DrillsTile} from '../drills/DrillsTile';
import {MatchTile} from '../match/MatchTile';
import {PracticeTile} from '../practice/PracticeTile';
import type {ScreenProps} from '../routes';
import {ScoutingTile} from '../scouting/ScoutingTile';
import {UnsavedPoints} from '../scouting/UnsavedPoints';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  return (
    <Screen
      backdropColor="accent"
      header={<HomeHeader onSettingsPress={() => navigation.navigate('Settings')} />}
    >
      <UnsavedPoints />
      <MatchTile />
      <Row gap={spacing.gap} align="stretch" style={styles.trainingTiles}>
        <PracticeTile />
        <DrillsTile />
      </Row>
      <ScoutingTile />
    </Screen>
  );
}

function HomeHeader({onSettingsPress}: {onSettingsPress: () => void}): ReactElement {
  const {isNarrow} = useScreenLayout();
  return (
    <Row style={styles.header}>
      <View style={layoutStyles.fill}>
        <AppText variant="overline" color="accent">
          Paintball
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'title' : 'headline'}>
          Tournament Timer
        </AppText>
      </View>
      <IconButton icon="cog-outline" accessibilityLabel="Settings" onPress={onSettingsPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.gap, marginRight: -spacing.gap},
  trainingTiles: {flexGrow: 1},
});
