import type {ReactElement} from 'react';

import type {Size} from '../../domain/field/geometry';

/** One PNG of an export. */
export interface ExportImage {
  /** Sanitized, and unique within the export. */
  fileName: string;
  /** In layout points. */
  size: Size;
  content: ReactElement;
}
