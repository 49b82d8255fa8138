import {useEffect, useRef, useState} from 'react';
import type {View} from 'react-native';

import {getPixelSize} from '../../domain/export/imageLayout';
import type {ImageFile} from '../../platform/FileAdapters';
import {useServices} from '../../services/ServicesContext';
import type {ExportImage} from './ExportImage';

export type SharingState =
  | {status: 'idle' | 'failed'}
  /** The screen must mount an ImageCaptureView with `image` and `onReady`. */
  | {status: 'rendering'; imageIndex: number; image: ExportImage; onReady: (view: View) => void};

export interface ImageSharing {
  state: SharingState;
  shareImages: (images: readonly ExportImage[]) => Promise<void>;
  cancelSharing: () => void;
}

/** Captures images one at a time, which bounds memory use, and then opens the share sheet with all of them. */
export function useImageSharing(): ImageSharing {
  const {imageCapture, fileSharer} = useServices();
  const [state, setState] = useState<SharingState>({status: 'idle'});
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function captureImage(image: ExportImage, imageIndex: number): Promise<ImageFile> {
    const view = await new Promise<View>(onReady =>
      setState({status: 'rendering', imageIndex, image, onReady}),
    );
    return {fileName: image.fileName, uri: await imageCapture.captureView(view, getPixelSize(image.size))};
  }

  async function shareImages(images: readonly ExportImage[]): Promise<void> {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    try {
      const files: ImageFile[] = [];
      for (const [imageIndex, image] of images.entries()) {
        files.push(await captureImage(image, imageIndex));
        if (signal.aborted) return;
      }
      setState({status: 'idle'});
      await fileSharer.shareImages(files);
    } catch {
      if (!signal.aborted) setState({status: 'failed'});
    }
  }

  function cancelSharing(): void {
    abortControllerRef.current?.abort();
    setState({status: 'idle'});
  }

  return {state, shareImages, cancelSharing};
}
