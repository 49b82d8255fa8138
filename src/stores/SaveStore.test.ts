import {SaveStore} from './SaveStore';

const OWNER = {};

async function createFailedSave() {
  const saveStore = new SaveStore();
  const operation = jest.fn().mockRejectedValueOnce(new Error('database is locked'));
  await saveStore.attemptSave(OWNER, operation);
  operation.mockClear();
  return {saveStore, operation};
}

it('clears a failure when its retry succeeds', async () => {
  const {saveStore} = await createFailedSave();

  await saveStore.retryFailures();

  expect(saveStore.failureKind).toBeNull();
});

it('runs the operation once for two concurrent retries', async () => {
  const {saveStore, operation} = await createFailedSave();

  await Promise.all([saveStore.retryFailures(), saveStore.retryFailures()]);

  expect(operation).toHaveBeenCalledTimes(1);
});
