import {action, computed, makeObservable, observableShallow} from 'mobx';

import {StorageFullError} from '../database/StorageFullError';

type SaveOperation = () => Promise<unknown>;

interface SaveFailure {
  error: unknown;
  operation: SaveOperation;
}

/** The one path for writes: it records each failed save until a retry succeeds or the user dismisses it. */
export class SaveStore {
  private readonly failures = new Map<object, SaveFailure>();
  private readonly savingOwners = new Set<object>();

  constructor() {
    makeObservable<this, 'failures' | 'setFailure'>(this, {
      failures: observableShallow,
      failureKind: computed,
      setFailure: action,
      clearFailure: action,
      dismissFailures: action,
    });
  }

  get failureKind(): 'storageFull' | 'other' | null {
    if (this.failures.size === 0) return null;
    return [...this.failures.values()].some(({error}) => error instanceof StorageFullError)
      ? 'storageFull'
      : 'other';
  }

  /** Runs `operation` and never rejects. The outcome replaces any earlier failure of the same `owner`. */
  async attemptSave(owner: object, operation: SaveOperation): Promise<void> {
    this.savingOwners.add(owner);
    try {
      await operation();
      this.clearFailure(owner);
    } catch (error) {
      this.setFailure(owner, {error, operation});
    } finally {
      this.savingOwners.delete(owner);
    }
  }

  /** Skips an owner whose save is in progress, because an operation that creates a record would create two. */
  async retryFailures(): Promise<void> {
    for (const owner of [...this.failures.keys()]) {
      const failure = this.failures.get(owner);
      if (failure && !this.savingOwners.has(owner)) await this.attemptSave(owner, failure.operation);
    }
  }

  clearFailure(owner: object): void {
    this.failures.delete(owner);
  }

  dismissFailures(): void {
    this.failures.clear();
  }

  private setFailure(owner: object, failure: SaveFailure): void {
    this.failures.set(owner, failure);
  }
}
