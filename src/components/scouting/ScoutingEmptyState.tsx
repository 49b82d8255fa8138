import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/layout';
import {EmptyState} from '../EmptyState';
import {useScreenLayout} from '../useScreenLayout';
import {ExampleDiagram} from './ExampleDiagram';

export function ScoutingEmptyState({title, message}: {title: string; message: string}): ReactElement {
  const {isShort} = useScreenLayout();
  const picture = (
    <View style={styles.picture}>
      <ExampleDiagram width={isShort ? 120 : 190} />
    </View>
  );
  return <EmptyState picture={picture} title={title} message={message} />;
}

const styles = StyleSheet.create({
  // The margin holds the corners that the rotation moves outwards.
  picture: {marginHorizontal: spacing.gap, transform: [{rotate: '-6deg'}]},
});
