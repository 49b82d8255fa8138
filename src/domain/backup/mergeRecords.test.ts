import {mergeById, mergeWithUniqueNames} from './mergeRecords';

it.each([
  {incomingTime: 3, expectedName: 'incoming'},
  {incomingTime: 2, expectedName: 'stored'},
  {incomingTime: 1, expectedName: 'stored'},
])(
  'keeps the $expectedName version when updatedAt is 2 stored and $incomingTime incoming',
  ({incomingTime, expectedName}) => {
    const records = mergeById(
      [{id: 'a', updatedAt: 2, name: 'stored'}],
      [{id: 'a', updatedAt: incomingTime, name: 'incoming'}],
    );

    expect(records).toMatchObject([{name: expectedName}]);
  },
);

it('keeps a stored record that the file lacks', () => {
  expect(mergeById([{id: 'a', updatedAt: 1}], [{id: 'b', updatedAt: 2}])).toMatchObject([
    {id: 'a'},
    {id: 'b'},
  ]);
});

it('adds a suffix to an incoming name that another record has', () => {
  const records = mergeWithUniqueNames(
    [{id: 'a', updatedAt: 1, name: 'Club'}],
    [{id: 'b', updatedAt: 1, name: 'club'}],
  );

  expect(records).toMatchObject([{name: 'Club'}, {name: 'club (2)'}]);
});

it('normalizes a linear number of names when 1,000 records have one name', () => {
  const incoming = Array.from({length: 1000}, (_, index) => ({id: `${index}`, updatedAt: 1, name: 'Club'}));
  const normalize = jest.spyOn(String.prototype, 'normalize');

  mergeWithUniqueNames([], incoming);
  const callCount = normalize.mock.calls.length;
  normalize.mockRestore();

  expect(callCount).toBeLessThanOrEqual(5000);
});
