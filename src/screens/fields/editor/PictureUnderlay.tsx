import {observer} from 'mobx-react-lite';
import {Image, StyleSheet} from 'react-native';

import {getRectCenter} from '../../../domain/field/geometry';
import {type FieldProjection, getViewRotationDeg, toViewPoint} from '../../../domain/field/projection';
import type {TracedPicture} from '../../../stores/field/TracedPicture';

interface Props {
  picture: TracedPicture;
  projection: FieldProjection;
}

export const PictureUnderlay = observer(function PictureUnderlay({picture, projection}: Props) {
  const {placement, image} = picture;
  const center = toViewPoint(projection, getRectCenter(placement));
  const lengthPt = placement.width * projection.fieldSize.length * projection.pointsPerMeter;
  const widthPt = placement.height * projection.fieldSize.width * projection.pointsPerMeter;
  const [width, height] = placement.quarterTurns % 2 === 0 ? [lengthPt, widthPt] : [widthPt, lengthPt];
  const rotationDeg = getViewRotationDeg(projection) + 90 * placement.quarterTurns;
  return (
    <Image
      accessibilityLabel="Traced picture"
      source={{uri: image.uri}}
      resizeMode="stretch"
      // Android would otherwise decode a local file again at every change of size.
      resizeMethod="scale"
      style={[
        styles.picture,
        {
          left: center.x - width / 2,
          top: center.y - height / 2,
          width,
          height,
          transform: [{rotate: `${rotationDeg}deg`}],
        },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  picture: {position: 'absolute', opacity: 0.5},
});
