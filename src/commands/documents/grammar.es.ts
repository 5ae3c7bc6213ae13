import type { Grammar } from '../../nlu/grammar/types';
import { buildFollowUpSlots } from './slots';

export const grammar: Grammar = {
  classes: { openDocument: '[este|el|ese] (documento|archivo|pdf|libro) [actual|abierto]' },
  rules: [
    {
      intent: 'document.read',
      examples: ['Lee en voz alta el contrato de alquiler'],
      patterns: [
        '^ ([me] ~leer [<aloud>]) _ <openDocument> [<aloud>] $ +4',
        '^ ([me] ~leer) {query:name} <aloud> $ -1',
        '^ ([me] ~leer <aloud>|~narrar) {query:name} -0.3',
        '^ ([me] ~leer) (<aloud> {query:name} ?<documentNoun>|{query:name} ?<documentNoun> <aloud> $) +4',
        '^ ([me] ~leerme) {query:name} ?<documentNoun> +2',
        '^ ([me] ~leer (el|la|mi)) {query:name} ?(redacción|cuento|poema|receta|libro|informe) <aloud> $ +1',
      ],
    },
    {
      intent: 'document.summarize',
      examples: ['Resume el contrato de alquiler'],
      patterns: [
        '^ (<summarize> <openDocument>|de qué (trata|va) <openDocument>) $ +4',
        '^ <summarize> {query:name} ?<documentNoun> +2',
        '^ (<summarize> (mi|mis)) {query:name} +1',
      ],
    },
    {
      intent: 'document.read',
      buildSlots: buildFollowUpSlots,
      patterns: ['^ (léelo|léela|léemelo|léemela|~leer esto) [<aloud>] $ +1'],
    },
    { intent: 'document.summarize', buildSlots: buildFollowUpSlots, patterns: ['^ (<summarize> [esto|eso]) $ +4'] },
  ],
};
