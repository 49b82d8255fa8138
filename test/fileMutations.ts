import fc from 'fast-check';

/** Returns every {parent, key} below `value`, depth first. */
function listProperties(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.keys(value).flatMap(key => [{parent: value, key}, ...listProperties(value[key])]);
}

function createJsonMutation(text, mutateProperty, keyPattern = /./) {
  const listCandidates = json => listProperties(json).filter(({key}) => keyPattern.test(key));
  const propertyIndex = fc.noBias(fc.nat(listCandidates(JSON.parse(text)).length - 1));
  return fc
    .tuple(propertyIndex, propertyIndex, fc.jsonValue({maxDepth: 1}))
    .map(([index, otherIndex, randomValue]) => {
      const json = JSON.parse(text);
      const properties = listCandidates(json);
      const other = properties[otherIndex];
      mutateProperty({
        ...properties[index],
        otherValue: structuredClone(other.parent[other.key]),
        randomValue,
      });
      return JSON.stringify(json);
    });
}

/** Generates copies of the JSON `text` with one change to its characters, values, structure or references. */
export function createMutationArbitrary(text) {
  const offset = fc.noBias(fc.nat(text.length - 1));
  const copyOtherValue = ({parent, key, otherValue}) => Object.assign(parent, {[key]: otherValue});
  return fc.oneof(
    offset.map(end => text.slice(0, end)),
    fc
      .tuple(offset, fc.string({maxLength: 2}))
      .map(([index, characters]) => text.slice(0, index) + characters + text.slice(index + 1)),
    createJsonMutation(text, ({parent, key, randomValue}) => Object.assign(parent, {[key]: randomValue})),
    createJsonMutation(text, ({parent, key}) =>
      Array.isArray(parent) ? parent.splice(key, 1) : Reflect.deleteProperty(parent, key),
    ),
    createJsonMutation(text, ({parent, key}) => parent.push(parent[key]), /^\d+$/),
    createJsonMutation(text, copyOtherValue),
    createJsonMutation(text, copyOtherValue, /^id$|Id$|^mirrorOf$/),
  );
}
