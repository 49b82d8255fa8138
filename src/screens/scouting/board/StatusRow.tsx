import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {findSelectedPlayer} from '../../../domain/scouting/boardTaps';
import {MAX_PLAYER_COUNT} from '../../../domain/scouting/scoutPoint';
import {MIN_TOUCH_SIZE} from '../../../theme/layout';
import type {BoardProps} from './BoardProps';
import {MARK_INSPECTORS} from './MarkInspectors';
import {getModeHint} from './modeHints';
import {StatusText} from './StatusText';

/** One row of constant height: a warning, the selected mark's controls, or the mode's hint. */
export const StatusRow = observer(function StatusRow({board}: BoardProps) {
  const {fontScale} = useScreenLayout();
  const {editor} = board;
  const player = findSelectedPlayer(editor);
  const MarkInspector = MARK_INSPECTORS[editor.mode];
  return (
    <Row gap={6} style={{minHeight: MIN_TOUCH_SIZE * fontScale}}>
      {editor.warning !== null && <Warning message={editor.warning} />}
      {player && <MarkInspector board={board} editor={editor} player={player} />}
      {editor.warning === null && !player && <ModeHint board={board} />}
    </Row>
  );
});

function Warning({message}: {message: string}): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <>
      <Icon name="alert-circle" size={20} color="break" />
      <AppText
        role="alert"
        variant="bodyStrong"
        color="break"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={layoutStyles.fill}
      >
        {message}
      </AppText>
    </>
  );
}

const ModeHint = observer(function ModeHint({board}: BoardProps) {
  const {editor, lastSavedNumber, isJustSaved} = board;
  const {previousPoint} = board.data;
  const playerCount = editor.entry.players.length;
  const canRepeat = previousPoint !== null && playerCount === 0 && editor.mode === 'position';
  return (
    <>
      <StatusText
        title={
          isJustSaved ? `Point ${lastSavedNumber} saved` : `${playerCount} of ${MAX_PLAYER_COUNT} players`
        }
        titleColor={isJustSaved ? 'live' : 'text'}
        hint={canRepeat ? 'Tap each position.' : getModeHint(editor.mode, editor.entry)}
      />
      {canRepeat && (
        <Button
          label="Same breakout"
          icon="repeat"
          size="small"
          color="accent"
          style={layoutStyles.shrink}
          onPress={() => editor.repeatBreakout(previousPoint)}
        />
      )}
    </>
  );
});
