import {reviseRecord} from './reviseRecord';

it('increases updatedAt when the clock was set back', () => {
  expect(reviseRecord({id: 'record', updatedAt: 500}, {}, 100).updatedAt).toBe(501);
});
