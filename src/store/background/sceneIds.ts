/** The gallery's sections, in order. An id is part of the storage format and names the scene's still. */
export const SCENE_CATEGORIES = {
  space: ['aurora', 'starfield', 'nebula', 'meteorShower', 'moonrise', 'ringedPlanet'],
  weather: ['oceanWaves', 'underwater', 'koiPond', 'rain', 'snowfall', 'thunderstorm'],
  nature: ['sunrise', 'dunes', 'mistyMountains', 'fireflies', 'autumnLeaves', 'cherryBlossom'],
  travel: ['clouds', 'cityAtNight', 'lanterns', 'balloons', 'lighthouse'],
  abstract: ['retroGrid', 'lavaLamp', 'bokeh', 'contourLines', 'gradientMesh'],
} as const;

export type SceneCategory = keyof typeof SCENE_CATEGORIES;
export type SceneId = (typeof SCENE_CATEGORIES)[SceneCategory][number];

export const SCENE_IDS: SceneId[] = Object.values(SCENE_CATEGORIES).flat();
export const DEFAULT_SCENE_ID: SceneId = 'aurora';
