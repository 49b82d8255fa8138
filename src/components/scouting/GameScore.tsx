import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatScore} from '../../domain/scouting/pointResults';
import type {ScoutPoint} from '../../domain/scouting/scoutPoint';
import {AppText} from '../AppText';
import {useScreenLayout} from '../useScreenLayout';
import {ResultStrip} from './ResultStrip';

/** With larger text, the rest of the row needs the width of the result strip. */
const MAX_STRIP_FONT_SCALE = 1.4;

/** A game's result strip and score, for the end of a row. */
export function GameScore({points}: {points: readonly ScoutPoint[]}): ReactElement {
  const {fontScale} = useScreenLayout();
  return (
    <>
      {fontScale <= MAX_STRIP_FONT_SCALE && <ResultStrip results={points.map(point => point.result)} />}
      <AppText variant="numberSmall" style={styles.score}>
        {formatScore(points)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  score: {minWidth: 32, textAlign: 'right'},
});
