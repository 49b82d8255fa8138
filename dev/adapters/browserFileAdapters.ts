import html2canvas from 'html2canvas-pro';

import type {FileAdapters} from '../../src/platform/FileAdapters';
import {hasFault} from '../previewParameters';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), {download: fileName, href: url}).click();
}

function chooseFile(acceptedTypes: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: acceptedTypes});
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserFileAdapters: FileAdapters = {
  imageCapture: {
    async captureView(view, size) {
      if (hasFault('capture')) throw new Error('captureView failed: fault=capture');
      // In react-native-web, the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      const canvas = await html2canvas(element, {
        canvas: Object.assign(document.createElement('canvas'), size),
        scale: devicePixelRatio,
        logging: false,
        // html2canvas clones the whole document unless told otherwise, covered screens included.
        ignoreElements: other =>
          document.body.contains(other) && !other.contains(element) && !element.contains(other),
      });
      return canvas.toDataURL('image/png');
    },
  },
  imagePicker: {
    async pickImage() {
      const file = await chooseFile('image/*');
      if (!file) return null;
      const {width, height} = await createImageBitmap(file);
      return {uri: URL.createObjectURL(file), width, height};
    },
  },
  fileSharer: {
    shareImages: async images => images.forEach(image => downloadFile(image.fileName, image.uri)),
    shareJson: async (fileName, json) =>
      downloadFile(fileName, URL.createObjectURL(new Blob([json], {type: 'application/json'}))),
    // Downloads leave no cached copy.
    clearCache: () => Promise.resolve(),
  },
  filePicker: {
    async pickFile() {
      const file = await chooseFile('');
      return file && {sizeBytes: file.size, readText: () => file.text()};
    },
  },
};
