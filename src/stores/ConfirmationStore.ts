import {action, makeObservable, observableRef} from 'mobx';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The question shown in the app's one confirmation dialog. */
export class ConfirmationStore {
  request: ConfirmationRequest | null = null;
  private resolveRequest: ((isConfirmed: boolean) => void) | null = null;

  constructor() {
    makeObservable(this, {request: observableRef, requestConfirmation: action, answerRequest: action});
  }

  /** Resolves to false when the user cancels or another request replaces this one. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.answerRequest(false);
    this.request = request;
    return new Promise(resolve => {
      this.resolveRequest = resolve;
    });
  }

  answerRequest(isConfirmed: boolean): void {
    this.resolveRequest?.(isConfirmed);
    this.resolveRequest = null;
    this.request = null;
  }
}
