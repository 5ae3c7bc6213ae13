import type { CommunicationServices } from '../../services/communication';

export function createCommunicationServices(): CommunicationServices {
  return {};
}
