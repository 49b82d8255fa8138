import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AdaptiveColumns} from '../../components/AdaptiveColumns';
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
import {useAppNavigation} from '../routes';
import {ScoutingTile} from '../scouting/ScoutingTile';
import {UnsavedPoints} from '../scouting/UnsavedPoints';

export function HomeScreen(): ReactElement {
  const {hasColumns} = useScreenLayout();
  return (
    <Screen backdropColor="accent" isFullWidth={hasColumns}>
      <AdaptiveColumns
        fillsHeight
        style={styles.body}
        first={
          <>
            <HomeHeader />
            <UnsavedPoints />
            <MatchTile />
          </>
        }
        second={
          <>
            <Row gap={spacing.gap} align="stretch" style={styles.trainingTiles}>
              <PracticeTile />
              <DrillsTile />
            </Row>
            <ScoutingTile />
          </>
        }
      />
    </Screen>
  );
}

function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const {isNarrow} = useScreenLayout();
  return (
    <Row>
      <View style={layoutStyles.fill}>
        <AppText variant="overline" color="accent">
          Paintball
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'title' : 'headline'}>
          Tournament Timer
        </AppText>
      </View>
      <IconButton
        icon="cog-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: spacing.gap},
  trainingTiles: {flexGrow: 1},
});
