export class FakeAppLifecycle {
  private status = 'active';
  private listeners = new Set<() => void>();

  getStatus() {
    return this.status;
  }

  addListener(listener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setStatus(status) {
    this.status = status;
    this.listeners.forEach(listener => listener());
  }
}
