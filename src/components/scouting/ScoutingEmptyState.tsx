import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../EmptyState';
import {useScreenLayout} from '../useScreenLayout';
import {ExampleDiagram} from './ExampleDiagram';

export function ScoutingEmptyState({title, message}: {title: string; message: string}): ReactElement {
  const {isShort, isLandscape} = useScreenLayout();
  const hasRoomForPicture = !(isShort && isLandscape);
  const picture = hasRoomForPicture && (
    <View style={styles.picture}>
      <ExampleDiagram width={isShort ? 120 : 190} />
    </View>
  );
  return <EmptyState picture={picture} title={title} message={message} />;
}

const styles = StyleSheet.create({
  picture: {transform: [{rotate: '-6deg'}]},
});
