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
  useEffect(() => () => matchStore.closeSummary(), [matchStore]);
  useEffect(() => {
    // Deleting a match of the finished run closes its summary.
    if (status === 'idle') navigation.popToTop();
  }, [navigation, status]);

  if (status === 'idle') return null;
  return status === 'ended' ? <FreshSummary /> : <RunningClock />;
});

const RunningClock = observer(function RunningClock() {
  const {matchStore, tapGuard} = useServices();
  const {isLandscape} = useScreenLayout();
  const isCountingDown = useMatchValue(({phase, deck}) => phase === 'countdown' && !deck.isPaused);
  const [isLocked, setIsLocked] = useState(false);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [changedMatchIndex, setChangedMatchIndex] = useState<MatchIndex | null>(null);

  const layoutProps: ClockLayoutProps = {
    onLock: () => setIsLocked(true),
    onAdjust: tapGuard.guardHandler(() => setIsAdjusting(true)),
    onChangePoint: tapGuard.guardHandler(() => setChangedMatchIndex(matchStore.deck.lastPointIndex)),
  };

  function renderLayout(): ReactElement {
    if (isAdjusting) return <AdjustLayout onClose={() => setIsAdjusting(false)} />;
    if (isCountingDown) return <CountdownLayout {...layoutProps} />;
    return isLandscape ? <LandscapeLayout {...layoutProps} /> : <PortraitLayout {...layoutProps} />;
  }

  return (
    <TouchLock isLocked={isLocked} onUnlock={() => setIsLocked(false)}>
      {renderLayout()}
      {changedMatchIndex !== null && (
        <ChangePointSheet matchIndex={changedMatchIndex} onClose={() => setChangedMatchIndex(null)} />
      )}
    </TouchLock>
  );
});
