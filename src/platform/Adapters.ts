import type {AppSchema, DatabaseAdapter} from '@nozbe/watermelondb';
import type {SchemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

import type {AppLifecycle} from './AppLifecycle';
import type {Clock} from './Clock';
import type {CueAudioContext} from './CueAudioContext';
import type {FileAdapters} from './FileAdapters';

export interface DatabaseAdapterOptions {
  schema: AppSchema;
  migrations: SchemaMigrations;
  onSetUpError: (error: Error) => void;
}

/** Not reference counted: TimerCoordinator is the only caller. */
export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

/** Everything that differs between the phone, the browser preview and the tests. */
export interface Adapters extends FileAdapters {
  createDatabaseAdapter: (options: DatabaseAdapterOptions) => Promise<DatabaseAdapter>;
  createAudioContext: () => CueAudioContext;
  clock: Clock;
  appLifecycle: AppLifecycle;
  keepAwake: KeepAwake;
  /** Sets the scheme of system UI, such as the keyboard and the share sheet. */
  setColorScheme: (scheme: 'dark' | 'light') => void;
}
