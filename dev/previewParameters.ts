type Fault = 'audio' | 'storage-full' | 'database' | 'read' | 'slow-read' | 'render' | 'capture';

export function getParameter(name: 'dataset' | 'theme' | 'scheme' | 'clock'): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Reads the current URL on each call, so that `history.replaceState` starts or ends a fault without a reload. */
export function hasFault(fault: Fault): boolean {
  return new URLSearchParams(location.search).getAll('fault').includes(fault);
}
