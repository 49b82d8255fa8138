import {migrations, schema} from './schema';

// schemaMigrations itself rejects gaps between these bounds.
it('has migrations from version 1 to the current version', () => {
  expect(migrations).toMatchObject({minVersion: 1, maxVersion: schema.version});
});
