import type {ReactElement} from 'react';
import {v4 as createUuid} from 'uuid';

import {Button} from '../../components/Button';
import {useAppNavigation} from '../routes';

export function NewFieldButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="New field"
      icon="plus"
      fill="accent"
      size="large"
      onPress={() => navigation.navigate('FieldEditor', {templateId: createUuid()})}
    />
  );
}
