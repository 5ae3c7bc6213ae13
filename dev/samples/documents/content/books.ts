import type { TextDocument } from '../types';

export const SECRET_GARDEN: TextDocument = {
  title: 'The Secret Garden',
  subtitle: 'A short retelling of the novel by Frances Hodgson Burnett',
  blocks: [
    '# The house on the moor',
    'Mary Lennox was ten when she was sent from India to her uncle’s house in Yorkshire. It had nearly a hundred rooms, most of them shut, and the wind went around it all night like someone looking for the door.',
    'Nobody there had time to amuse her. Martha, the maid, gave her a skipping rope and sent her outside, and mentioned, as if it were nothing, that one of the gardens had been locked for ten years.',
    '# The key',
    'It was the robin who found it. He was tugging at a worm in the turned earth, and beside him lay a ring of rusty iron. The next day a gust lifted the ivy on the long wall, and Mary saw a doorknob.',
    'Inside, the roses hung gray from tree to tree. She could not tell whether they were dead. But in the grass there were small green points, and she knelt and cleared a space around each one so that it could breathe.',
    '# A cry in the corridor',
    'One night she followed the sound of crying and found a cousin she had never been told about. Colin had spent his life in bed, certain that he would not grow up. Mary, who was every bit as stubborn, told him that this was nonsense.',
    'She described the garden to him until he could almost smell it. Then she and Martha’s brother Dickon wheeled him through the door.',
    '# Spring',
    'Colin stood that first afternoon, and by summer he could run. They kept it secret, which was hard, because they were always hungry.',
    'When his father came home in the autumn he heard laughter behind the wall. The door flew open, and a tall boy who had just won a race ran straight into his arms.',
  ],
};

export const LAZARILLO: TextDocument = {
  title: 'Lazarillo de Tormes',
  subtitle: 'Versión breve de la novela anónima',
  blocks: [
    '# El ciego',
    'Nací en un molino, a orillas del Tormes, y del río me viene el nombre. Era todavía un niño cuando mi madre me puso al servicio de un ciego que sabía cien oraciones y mil maneras de no compartir el pan.',
    'Un día comimos uvas de una en una, según lo acordado. Él empezó a tomarlas de dos en dos y, como yo callaba, supo que yo las tomaba de tres en tres.',
    '# El clérigo',
    'Mi segundo amo guardaba el pan en un arca con llave. Conseguí una copia y les eché la culpa a los ratones. Dormía con la llave en la boca, hasta que una noche silbó y me delató.',
    '# El escudero',
    'En Toledo serví a un escudero de buena capa y despensa vacía. Acabé pidiendo limosna para los dos. Cuando vinieron a cobrarle el alquiler, salió a cambiar una moneda y todavía lo estoy esperando.',
  ],
};
