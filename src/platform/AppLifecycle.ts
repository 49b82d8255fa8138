/** "inactive" is iOS only: the app is visible but covered, for example by Control Center. */
type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  /** Returns a function that removes `listener`. */
  addListener(listener: () => void): () => void;
}
