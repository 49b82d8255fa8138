import {useServices} from '../../../services/ServicesContext';
import type {FieldEditorStore} from '../../../stores/field/FieldEditorStore';

/** Returns a function that opens the system picker and puts the chosen image under the grid. */
export function usePicturePicker(editor: FieldEditorStore): () => Promise<void> {
  const {imagePicker} = useServices();
  return async () => {
    try {
      const image = await imagePicker.pickImage();
      if (image) editor.setPicture(image);
    } catch {
      editor.showFeedback('pictureUnreadable');
    }
  };
}
