import {reviseRecord} from './reviseRecord';

const RECORD = {id: 'record', updatedAt: 500, name: 'Northside'};

it('increases updatedAt when the clock was set back', () => {
  expect(reviseRecord(RECORD, {name: 'Static'}, 100).updatedAt).toBe(501);
});

it('keeps updatedAt when no value changes', () => {
  expect(reviseRecord(RECORD, {name: 'Northside'}, 900).updatedAt).toBe(500);
});

it('keeps updatedAt when an array is replaced by an equal one', () => {
  expect(reviseRecord({...RECORD, tags: ['Home']}, {tags: ['Home']}, 900).updatedAt).toBe(500);
});
