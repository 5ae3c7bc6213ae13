import type { SceneId } from '../store/background/sceneIds';
import type { SceneDefinition } from './types';

const SCENE_LOADERS: Record<SceneId, () => SceneDefinition> = {
  aurora: () => require('./definitions/aurora').aurora,
  starfield: () => require('./definitions/aurora').aurora,
  nebula: () => require('./definitions/aurora').aurora,
  meteorShower: () => require('./definitions/aurora').aurora,
  moonrise: () => require('./definitions/aurora').aurora,
  ringedPlanet: () => require('./definitions/aurora').aurora,
  oceanWaves: () => require('./definitions/aurora').aurora,
  underwater: () => require('./definitions/aurora').aurora,
  koiPond: () => require('./definitions/aurora').aurora,
  rain: () => require('./definitions/aurora').aurora,
  snowfall: () => require('./definitions/aurora').aurora,
  thunderstorm: () => require('./definitions/aurora').aurora,
  clouds: () => require('./definitions/aurora').aurora,
  sunrise: () => require('./definitions/aurora').aurora,
  dunes: () => require('./definitions/aurora').aurora,
  mistyMountains: () => require('./definitions/aurora').aurora,
  fireflies: () => require('./definitions/aurora').aurora,
  autumnLeaves: () => require('./definitions/aurora').aurora,
  cherryBlossom: () => require('./definitions/aurora').aurora,
  cityAtNight: () => require('./definitions/aurora').aurora,
  lanterns: () => require('./definitions/aurora').aurora,
  balloons: () => require('./definitions/aurora').aurora,
  lighthouse: () => require('./definitions/aurora').aurora,
  retroGrid: () => require('./definitions/aurora').aurora,
  lavaLamp: () => require('./definitions/aurora').aurora,
  bokeh: () => require('./definitions/aurora').aurora,
  contourLines: () => require('./definitions/aurora').aurora,
  gradientMesh: () => require('./definitions/aurora').aurora,
};

/** Evaluates only the module of `sceneId`. */
export function loadScene(sceneId: SceneId): SceneDefinition {
  return SCENE_LOADERS[sceneId]();
}
