import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';

import {useScreenLayout} from '../../../components/useScreenLayout';
import type {MatchIndex} from '../../../domain/match/matchSetup';
import {useServices} from '../../../services/ServicesContext';
import type {ScreenProps} from '../../routes';
import {ChangePointSheet} from '../ChangePointSheet';
import {FreshSummary} from '../summary/FreshSummary';
import {useMatchValue} from '../useMatchValue';
import {AdjustLayout} from './AdjustLayout';
import type {ClockLayoutProps} from './ClockLayoutProps';
import {CountdownLayout} from './CountdownLayout';
import {LandscapeLayout} from './LandscapeLayout';
import {PortraitLayout} from './PortraitLayout';
import {TouchLock} from './TouchLock';

export const MatchClockScreen = observer(function MatchClockScreen({navigation}: ScreenProps<'MatchClock'>) {
  const {matchStore} = useServices();
  const {status} = matchStore;
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => () => matchStore.closeSummary(), [matchStore]);
  useEffect(() => {
    // Deleting a match of the finished run closes its summary.
    if (status === 'idle') navigation.popToTop();
  }, [navigation, status]);

  if (status === 'idle') return null;
  return (
    <TouchLock isLocked={isLocked} onUnlock={() => setIsLocked(false)}>
      {status === 'ended' ? <FreshSummary /> : <RunningClock onLock={() => setIsLocked(true)} />}
    </TouchLock>
  );
});

const RunningClock = observer(function RunningClock({onLock}: Pick<ClockLayoutProps, 'onLock'>) {
  const {matchStore, tapGuard} = useServices();
  const {isLandscape} = useScreenLayout();
  const isCountingDown = useMatchValue(({phase, deck}) => phase === 'countdown' && !deck.isPaused);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [changedMatchIndex, setChangedMatchIndex] = useState<MatchIndex | null>(null);

  const layoutProps: ClockLayoutProps = {
    onLock,
    onAdjust: tapGuard.guardHandler(() => setIsAdjusting(true)),
    onChangePoint: tapGuard.guardHandler(() => setChangedMatchIndex(matchStore.deck.lastPlayedMatchIndex)),
  };

  function renderLayout(): ReactElement {
    if (isAdjusting) return <AdjustLayout onClose={() => setIsAdjusting(false)} />;
    if (isCountingDown) return <CountdownLayout {...layoutProps} />;
    return isLandscape ? <LandscapeLayout {...layoutProps} /> : <PortraitLayout {...layoutProps} />;
  }

  return (
    <>
      {renderLayout()}
      {changedMatchIndex !== null && (
        <ChangePointSheet matchIndex={changedMatchIndex} onClose={() => setChangedMatchIndex(null)} />
      )}
    </>
  );
});
