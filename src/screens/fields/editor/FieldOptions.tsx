import {observer} from 'mobx-react-lite';

import {FormCard} from '../../../components/FormCard';
import {MenuRow} from '../../../components/MenuRow';
import {SheetContent} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import type {FieldSize} from '../../../domain/field/fieldLayout';
import {formatLength, stepLength} from '../../../domain/field/lengthUnits';
import {useServices} from '../../../services/ServicesContext';
import type {EditorProps} from './EditorProps';
import {usePicturePicker} from './usePicturePicker';

interface Props extends EditorProps {
  /** Null hides the name. */
  onRename: (() => void) | null;
  onClose: () => void;
}

export const FieldOptions = observer(function FieldOptions({editor, onRename, onClose}: Props) {
  const pickPicture = usePicturePicker(editor);

  function closeAndRun(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <SheetContent title="Field options" onClose={onClose}>
      <FormCard>
        {onRename && (
          <MenuRow label="Rename field" description={editor.fieldDocument.field.name} onPress={onRename} />
        )}
        <DimensionStepper editor={editor} label="Length" dimension="length" />
        <DimensionStepper editor={editor} label="Width" dimension="width" />
      </FormCard>
      <FormCard>
        <MenuRow
          label="Trace a picture"
          description="Place bunkers over the published layout. The picture is not saved."
          icon="image-outline"
          onPress={() => closeAndRun(pickPicture)}
        />
        {editor.picture && (
          <MenuRow
            label="Align or remove the picture"
            icon="crop"
            onPress={() => closeAndRun(() => editor.selectTool('picture'))}
          />
        )}
      </FormCard>
    </SheetContent>
  );
});

interface DimensionProps extends EditorProps {
  label: string;
  dimension: keyof FieldSize;
}

const DimensionStepper = observer(function DimensionStepper({editor, label, dimension}: DimensionProps) {
  const {lengthUnit} = useServices().settingsStore.settings;
  const meters = editor.layout[dimension];

  function createStepHandler(direction: 1 | -1): (() => void) | undefined {
    const nextMeters = stepLength(meters, lengthUnit, direction);
    return nextMeters === null ? undefined : () => editor.resizeField({[dimension]: nextMeters});
  }

  return (
    <Stepper
      label={label}
      valueText={formatLength(meters, lengthUnit)}
      onDecrease={createStepHandler(-1)}
      onIncrease={createStepHandler(1)}
    />
  );
});
