import type { Shape } from './lottie/shapes';
import type { Stage } from './stage';

export interface SceneShader {
  /** SkSL that defines `float3 getColor(float2 p)`. See `shader.ts` for coordinates and helpers. */
  source: string;
  /** Pixels per stage unit: about 0.5 for soft light, and up to 1 for edges. */
  resolution: number;
}

export interface SceneDefinition {
  /** An opaque layer beneath the shapes. */
  shader?: SceneShader;
  /** Returns the Lottie shapes, back to front. */
  drawShapes: (stage: Stage) => (Shape | Shape[])[];
}

export interface Size {
  width: number;
  height: number;
}
