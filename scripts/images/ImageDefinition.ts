import type { ReactElement } from 'react';

export interface ImageDefinition {
  /** The file name without its extension. */
  name: string;
  /** The size in drawing units. */
  width: number;
  height: number;
  /** Pixels per drawing unit. The default suits the densest phone screens. */
  pixelRatio?: number;
  drawing: ReactElement;
}
