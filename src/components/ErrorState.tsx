import type {ReactElement} from 'react';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {IconPicture} from './IconPicture';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({title, message, onRetry}: Props): ReactElement {
  return (
    <>
      <EmptyState
        picture={<IconPicture icon="alert-outline" color="break" />}
        title={title}
        message={message}
      />
      <Button label="Try again" icon="refresh" fill="accent" size="large" onPress={onRetry} />
    </>
  );
}
