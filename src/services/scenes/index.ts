export type SceneServices = object;
