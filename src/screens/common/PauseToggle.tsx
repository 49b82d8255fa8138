import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button, type ButtonProps} from '../../components/Button';
import {useServices} from '../../services/ServicesContext';

interface Props extends Pick<ButtonProps, 'fill' | 'color' | 'style'> {
  isPaused: boolean;
  onToggle: () => void;
}

/** The "Pause" or "Resume" button of a rep or a drill, with the double-tap guard. */
export function PauseToggle({isPaused, onToggle, ...buttonProps}: Props): ReactElement {
  const {tapGuard} = useServices();
  return (
    <Button
      label={isPaused ? 'Resume' : 'Pause'}
      icon={isPaused ? 'play' : 'pause'}
      fill={isPaused ? 'live' : 'text'}
      size="large"
      onPress={tapGuard.guardHandler(onToggle)}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 3, flexShrink: 1},
});
