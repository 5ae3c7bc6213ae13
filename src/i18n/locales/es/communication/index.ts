import { accessibility } from './accessibility';
import { contacts } from './contacts';
import { memory } from './memory';
import { messages } from './messages';
import { screen } from './screen';

export const communicationNamespaces = { accessibility, contacts, memory, messages, screen };
