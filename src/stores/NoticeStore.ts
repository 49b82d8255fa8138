import {action, makeObservable, observableRef} from 'mobx';

import {SECOND_MS} from '../domain/time/duration';
import type {Clock} from '../platform/Clock';
import type {SaveStore} from './SaveStore';

const NOTICE_DURATION_MS = 2.5 * SECOND_MS;
const UNDO_DURATION_MS = 5 * SECOND_MS;

interface Notice {
  id: number;
  message: string;
  /** The write that "Undo" performs. */
  revertChange?: () => Promise<void>;
}

/** Transient messages. Each has its own timeout. */
export class NoticeStore {
  notices: readonly Notice[] = [];
  private nextId = 0;

  constructor(
    private readonly clock: Clock,
    private readonly saveStore: SaveStore,
  ) {
    makeObservable<this, 'removeNotice'>(this, {
      notices: observableRef,
      showNotice: action,
      removeNotice: action,
      clearNotices: action,
    });
  }

  showNotice(message: string, revertChange?: () => Promise<void>): void {
    const notice = {id: this.nextId++, message, revertChange};
    this.notices = [...this.notices, notice];
    this.clock.scheduleTimeout(
      () => this.removeNotice(notice),
      revertChange ? UNDO_DURATION_MS : NOTICE_DURATION_MS,
    );
  }

  async undoChange(notice: Notice): Promise<void> {
    this.removeNotice(notice);
    if (notice.revertChange) await this.saveStore.attemptSave(notice, notice.revertChange);
  }

  /** Removes the notices without "Undo", which would otherwise hide the controls that the user has moved on to. */
  dismissPassiveNotices(): void {
    this.notices.filter(notice => !notice.revertChange).forEach(notice => this.removeNotice(notice));
  }

  clearNotices(): void {
    this.notices = [];
  }

  private removeNotice(notice: Notice): void {
    this.notices = this.notices.filter(other => other !== notice);
  }
}
