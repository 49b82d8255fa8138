import {Util} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';

import type {ImagePicker} from '../FileAdapters';
import {moveToCache} from './fileCache';

/** Larger images are scaled down, because Android cannot draw a bitmap over 100 MB. */
const MAX_IMAGE_SIDE_PX = 4096;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_IMAGE_SIDE_PX,
      maxHeight: MAX_IMAGE_SIDE_PX,
      // True would prompt for access to the photo library on iOS.
      includeExtra: false,
    });
    if (response.didCancel) return null;

    // An image that cannot be decoded has no errorCode, but a width and height of 0 or -1.
    const {uri, width = 0, height = 0} = response.assets?.[0] ?? {};
    if (uri === undefined || width <= 0 || height <= 0) {
      throw new Error(`launchImageLibrary returned no decodable image: ${JSON.stringify(response)}`);
    }
    return {uri: await moveToCache(uri, Util.basename(uri)), width, height};
  },
};
