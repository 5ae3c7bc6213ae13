import type { ComponentType } from 'react';
import type { LiveSceneProps } from './LiveScene';

/** Home's first frame shows a still, and evaluates none of the code that builds a scene. */
export function loadLiveScene(): ComponentType<LiveSceneProps> {
  return require('./LiveScene').LiveScene;
}
