import type { Grammar } from '../../nlu/grammar/types';
import { buildMemorySaveSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    factNoun: `nombre|cumpleaños|aniversario|dirección|correo|email|contraseña|clave|pin|código|número|matrícula|placa
      |talla|grupo sanguíneo|tipo de sangre|plaza|edad|apodo|favorito|favorita|preferido|preferida|combinación|dni`,
    memorize: 'recuerda|recordá|recuerde|recuerdes|recordar|acuérdate [de]|~memorizar|ten en cuenta',
  },
  rules: [
    {
      intent: 'memory.save',
      examples: ['Mi hermana es Laura', 'Recuerda que mi código de la taquilla es 2580'],
      buildSlots: buildMemorySaveSlots,
      patterns: [
        '^ (<memorize> que (mi|mis|el|la|nuestro|nuestra)) {key:name} (es|son|se llama|está|están) {value:text} +6',
        '^ (<memorize> que) {value:name} (es mi) {key:name} +6',
        '^ mi {key:name} ?<factNoun> (es !((un|una) !{number}|muy|más)) {value:name} {isBare=true} +1',
        '^ mi {key:name} ?<factNoun> (es !!el) {value:phrase} +1',
        '^ mi {key:name} (se llama !a) {value:name} {isBare=true} +1',
        `^ mi {key:name} ?<relation> _ (es !(un|una|(el|la) !(señor|señora|doctor|doctora)|de|del|muy|más|mi|para|como))
          {value:name} {requiresPerson=true} +1`,
        '^ {value:name} (es mi) {key:name} ?<relation> $ {requiresPerson=true} +1',
        `^ (me llamo !(un|una|el|la|mi|a) {isBare=true}
          |llámame !(a|en|cuando|luego|mañana|más) {requiresPerson=true}) {value:name}
          {key=nombre}`,
        '^ (<memorize> que !(tengo que|debo|hay que|eres|tú|debes)) {value:text} +2',
        '^ ((he aparcado|aparqué|estacioné) [el (coche|carro|auto)]) {value:text} {key=aparcamiento}',
      ],
    },
    {
      intent: 'memory.query',
      examples: ['¿Cuál es mi código de la taquilla?', '¿Qué sabes de mí?'],
      patterns: [
        '^ ((<whatIs>|cuándo es|dime|recuerdas) (mi|nuestro|nuestra)) {key:name} ?<factNoun> +1',
        '^ ((recuerdas|te acuerdas de) [(cuál|quién|cuándo) es] mi) {key:name} +2',
        '^ ((quién es|cómo se llama) mi) {key:name} +4',
        '^ (quién soy|cómo me llamo) {key=nombre} $ +3',
        `^ (qué [cosas] ((sabes|recuerdas|has guardado|te he (dicho|contado)) (de|sobre) mí|recuerdas))
          {all=true} $ +3`,
        '^ (qué (sabes|recuerdas|te dije) (de|sobre) mi) {key:name} +2',
        '^ (<show> (mis|tus) (recuerdos|datos guardados)) {all=true} $',
        `^ (dónde ((aparqué|he aparcado|estacioné) [el (coche|carro|auto)]|(está|dejé) (mi|el) (coche|carro|auto)))
          {key=aparcamiento} $`,
      ],
    },
    {
      intent: 'memory.delete',
      examples: ['Olvida mi código de la taquilla'],
      patterns: [
        `^ (~olvidar [de|que|lo de|quién es|cuál es|lo que te dije (de|sobre)] (mi|mis)) {key:name}
          [(es|se llama) *] +1`,
        `^ (~olvidar todo [(sobre|de) mí]|<delete> ([toda] tu memoria|[todos] (tus|mis) recuerdos
          |[todo] lo que (sabes|recuerdas) (de|sobre) mí)) {all=true} $ +2`,
        '^ (~olvidar que !(eres|te)) {key:phrase}',
        '^ (~olvidar dónde (aparqué|he aparcado|estacioné)) {key=aparcamiento} $',
        '^ <delete> {key:name} (de (tu|la) memoria) $ +2',
      ],
    },
  ],
};
