import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {BoardSaveProps} from './BoardProps';

export const SaveButtons = memo(function SaveButtons({onSave}: BoardSaveProps) {
  const size = useScreenLayout().isShort ? 'small' : 'medium';
  return (
    <Row align="stretch" gap={6}>
      <Button label="Save" size={size} onPress={() => onSave('leave')} style={styles.saveButton} />
      <Button
        label="Save and next point"
        maxLineCount={1}
        size={size}
        fill="accent"
        onPress={() => onSave('nextPoint')}
        style={layoutStyles.fill}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  saveButton: {minWidth: '30%'},
});
