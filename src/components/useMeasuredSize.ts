import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '../domain/field/geometry';

/** Returns a view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A view on a covered screen can report zero width. Keeping its size avoids an empty frame on return.
    if (width > 0)
      setSize(current => (current?.width === width && current.height === height ? current : {width, height}));
  }, []);
  return [size, handleLayout];
}
