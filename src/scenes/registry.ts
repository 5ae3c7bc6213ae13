import type { SceneId } from '../store/background/sceneIds';
import type { SceneDefinition } from './types';

const SCENE_LOADERS: Record<SceneId, () => SceneDefinition> = {
  aurora: () => require('./definitions/aurora').aurora,
  starfield: () => require('./definitions/starfield').starfield,
  nebula: () => require('./definitions/nebula').nebula,
  meteorShower: () => require('./definitions/meteorShower').meteorShower,
  moonrise: () => require('./definitions/moonrise').moonrise,
  ringedPlanet: () => require('./definitions/ringedPlanet').ringedPlanet,
  oceanWaves: () => require('./definitions/oceanWaves').oceanWaves,
  underwater: () => require('./definitions/underwater').underwater,
  koiPond: () => require('./definitions/koiPond').koiPond,
  rain: () => require('./definitions/rain').rain,
  snowfall: () => require('./definitions/snowfall').snowfall,
  thunderstorm: () => require('./definitions/thunderstorm').thunderstorm,
  sunrise: () => require('./definitions/sunrise').sunrise,
  dunes: () => require('./definitions/dunes').dunes,
  mistyMountains: () => require('./definitions/mistyMountains').mistyMountains,
  fireflies: () => require('./definitions/fireflies').fireflies,
  autumnLeaves: () => require('./definitions/autumnLeaves').autumnLeaves,
  cherryBlossom: () => require('./definitions/cherryBlossom').cherryBlossom,
  clouds: () => require('./definitions/clouds').clouds,
  cityAtNight: () => require('./definitions/cityAtNight').cityAtNight,
  lanterns: () => require('./definitions/lanterns').lanterns,
  balloons: () => require('./definitions/balloons').balloons,
  lighthouse: () => require('./definitions/lighthouse').lighthouse,
  retroGrid: () => require('./definitions/retroGrid').retroGrid,
  lavaLamp: () => require('./definitions/lavaLamp').lavaLamp,
  bokeh: () => require('./definitions/bokeh').bokeh,
  contourLines: () => require('./definitions/contourLines').contourLines,
  gradientMesh: () => require('./definitions/gradientMesh').gradientMesh,
};

/** Evaluates only the module of `sceneId`. */
export function loadScene(sceneId: SceneId): SceneDefinition {
  return SCENE_LOADERS[sceneId]();
}
