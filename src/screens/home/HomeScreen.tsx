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
import {useAppNavigation} from '../routes';
import {ScoutingTile} from '../scouting/ScoutingTile';
import {UnsavedPoints} from '../scouting/UnsavedPoints';

export function HomeScreen(): ReactElement {
  const {hasColumns, isNarrow} = useScreenLayout();
  const gap = isNarrow ? spacing.small : spacing.gap;
  const groupStyle = [styles.grow, {gap}, hasColumns && layoutStyles.halfColumn];
  return (
    <Screen backdropColor="accent" isFullWidth={hasColumns}>
      <View style={[styles.body, {gap}, hasColumns && styles.columns]}>
        <View style={groupStyle}>
          <HomeHeader />
          <UnsavedPoints />
          <MatchTile />
        </View>
        <View style={groupStyle}>
          <Row gap={gap} align="stretch" style={styles.grow}>
            <PracticeTile />
            <DrillsTile />
          </Row>
          <ScoutingTile />
        </View>
      </View>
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
  body: {flexGrow: 1, paddingTop: spacing.gap},
  columns: {flexDirection: 'row'},
  grow: {flexGrow: 1},
});
