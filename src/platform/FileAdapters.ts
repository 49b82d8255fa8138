import type {View} from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ImageCapture {
  /** Renders a laid-out view with `collapsable={false}` to a PNG of `size`, and returns its URI. */
  captureView(view: View, size: PixelSize): Promise<string>;
}

export interface PickedImage extends PixelSize {
  uri: string;
}

export interface ImagePicker {
  /** Returns null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

export interface ImageFile {
  fileName: string;
  /** A result of `ImageCapture.captureView`. */
  uri: string;
}

/** Owns the export cache. File names must be sanitized. A canceled share resolves like a completed one. */
export interface FileSharer {
  shareImages(images: readonly ImageFile[]): Promise<void>;
  shareJson(fileName: string, json: string): Promise<void>;
  clearCache(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface FileAdapters {
  imageCapture: ImageCapture;
  imagePicker: ImagePicker;
  fileSharer: FileSharer;
  filePicker: FilePicker;
}
