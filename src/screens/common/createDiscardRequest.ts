import type {ConfirmationRequest} from '../../stores/ConfirmationStore';

export function createDiscardRequest(message: string): ConfirmationRequest {
  return {
    title: 'Discard changes?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  };
}
