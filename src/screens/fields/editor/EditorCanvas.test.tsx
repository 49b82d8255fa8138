import {act, render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {createTestServices} from '../../../../test/createTestServices';
import {createTouch} from '../../../../test/fieldBuilders';
import {AppThemeProvider} from '../../../app/AppThemeProvider';
import * as bunkerPaths from '../../../components/field/bunkerPaths';
import {useFieldViewport} from '../../../components/field/useFieldViewport';
import {createBuiltInFieldTemplates} from '../../../domain/field/builtInFieldTemplates';
import {ServicesContext} from '../../../services/ServicesContext';
import {startEditorDrag} from '../../../stores/field/editorDrags';
import {EditorCanvas} from './EditorCanvas';

function CanvasWithViewport({editor}) {
  return <EditorCanvas editor={editor} viewport={useFieldViewport(editor.layout, {})} />;
}

it('renders only the dragged bunker of 58 at each move', async () => {
  const services = await createTestServices();
  const editor = await services.openFieldEditor({
    draftId: 'draft',
    initialField: createBuiltInFieldTemplates()[1],
  });
  await render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <AppThemeProvider>
          <CanvasWithViewport editor={editor} />
        </AppThemeProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  // BunkerLayer calls this once per bunker and render.
  const getBunkerPaths = jest.spyOn(bunkerPaths, 'getBunkerPaths');

  const drag = startEditorDrag(editor, createTouch(14, 60));
  for (const xFt of [20, 25, 30]) await act(async () => drag.onMove(createTouch(xFt, 60)));

  expect(getBunkerPaths.mock.calls.map(([, bunker]) => bunker.name)).toEqual(['Home', 'Home', 'Home']);
});
