export type CommunicationServices = object;
