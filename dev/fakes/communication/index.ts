import type { BaseFakes } from '../base';

export type CommunicationFakes = object;

export function createCommunicationFakes(_base: BaseFakes): CommunicationFakes {
  return {};
}
