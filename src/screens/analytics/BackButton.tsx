import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {useAppNavigation} from '../routes';

/** The footer of an empty screen, whose data is entered on the screen that opened it. */
export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <Button label="Go back" icon="arrow-left" fill="accent" size="large" onPress={navigation.goBack} />;
}
