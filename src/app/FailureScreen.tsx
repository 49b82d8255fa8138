import type {ComponentProps, ReactElement} from 'react';
import {StatusBar} from 'react-native';

import {ErrorState} from '../components/ErrorState';
import {Screen} from '../components/Screen';

export function FailureScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <Screen isScrollable={false}>
      <StatusBar barStyle="light-content" />
      <ErrorState {...props} />
    </Screen>
  );
}
