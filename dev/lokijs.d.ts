declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDBAdapter {
    deleteDatabase(name: string, callback: (result: {success: boolean}) => void): void;
  }
}
