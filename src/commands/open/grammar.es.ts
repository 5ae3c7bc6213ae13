import type { Grammar } from '../../nlu/grammar/types';
import { POPULAR_APPS } from './popularApps';
import { buildOpenSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    open: `[me] (~abrir|habre|~lanzar|~ejecutar|~arrancar|~cargar|~acceder (a|al)|~entrar (en|a|al)|métete (en|a)|open
      |launch|start) [usted]`,
    goTo: '(~ir|~llevarme|~cambiar|~pasar) (a|al)',
    popularApp: POPULAR_APPS,
    appNoun: '(app|aplicación) +2',
    documentNoun: `~archivo|~fichero|~documento|pdf|doc|docx|hoja de cálculo|planilla|excel|xlsx|csv|presentación
      |diapositivas|powerpoint|pptx|ebook|epub|txt|zip|odt|ods|~factura|~recibo|contrato|presupuesto|cv|currículum
      |manual|tarjeta de embarque|~nómina|extracto|declaración de la renta|certificado|apuntes|temario|tesis|escaneo
      |~descarga|adjunto|justificante|póliza`,
    mediaNoun: `~foto|imagen|captura|jpg|png|vídeo|grabación|nota de voz|audio|libro|~billete|~boleto|~entrada|informe
      |pasaporte|mp`,
    tool: `([(gestor|explorador|administrador) de] archivos) {tool=files} | (limpiador|limpieza) {tool=cleaner}
      | ([contador de] pasos|podómetro|cuentapasos) {tool=steps} | cámara [de fotos] {tool=camera}
      | escáner [de documentos] {tool=scanner} | calculadora [de voz] {tool=calculator}
      | [bloc de] notas {tool=notes} | listas {tool=lists} | (conversor|convertidor) [de (unidades|~moneda|divisas)]
      {tool=converter} | (benchmark|(prueba|test) de rendimiento) {tool=benchmark} | herramientas {tool=tools}
      | [historial de] conversaciones {tool=conversations} | memoria {tool=memory}`,
  },
  rules: [
    {
      intent: 'file.open',
      endsAtConjunction: true,
      buildSlots: buildOpenSlots,
      examples: ['Abre el contrato de alquiler', 'Enséñame la última factura'],
      patterns: [
        '^ <open> {query:phrase} ?<documentNoun> +3.5',
        `^ (<open>|~mostrar|~enseñar|~ver|~buscar) {query:phrase} ?(archivo|fichero|documento|pdf|excel|docx
          |xlsx|txt) +5`,
        `^ (<open>|!~leerme <show>|~poner|~reproducir) {query:name} ?((archivo|fichero|documento|pdf) [<named>] {word}
          |nota de voz) {query:phrase} +4`,
        `^ ([me] (~mostrar|~enseñar|(~buscar|~encontrar) (mi|mis)|~ver|~leer|~poner|~reproducir|~escuchar) !(un|una
          |cómo|fotos)) {query:name} ?<mediaNoun> +1`,
        `^ ([me] (~mostrar|~enseñar|~buscar|~encontrar|~ver|~leer|~sacar|~poner|dónde está|<want> (el|la|mi)) !(un|una
          |cómo)) {query:name} ?<documentNoun> +1.5`,
        '^ (<open> (el|la|los|las|mi|mis)) {query:name} {isCapitalized=false} +2.8',
        '^ (<open> (el|la|los|las|mi|mis)) {query:name} ?<mediaNoun> +3.5',
        '^ (el|la|mi) {query:name} (ábrelo|ábrela|ábremelo|ábremela) $ +2',
      ],
    },
    {
      intent: 'app.open',
      buildSlots: buildOpenSlots,
      examples: ['Abre Mapas'],
      modifiers: `(en|desde|con) [mi|el|la] (móvil|teléfono|celular|galaxy|samsung|pixel|laptop|tableta|chromebook
        |iphone|ipad|tablet|portátil|ordenador|computadora|pc|mac|android|reloj|tele|televisión
        |televisor|[smart] tv)`,
      patterns: [
        '^ <open> {query:name} +1.5',
        '... <open> {query:name} ?(<popularApp>|<appNoun>)',
        '^ (<open>|<goTo>|~iniciar|~usar|~utilizar|<show>|<want>|~poner|~activar|~empezar) {query:name} ?<appNoun> +2',
        `^ (<open>|<goTo>|~iniciar|~usar|~utilizar|~poner|~activar|~encender|<show>|<want> +1|~comenzar|~empezar
          |jugar [a|al]|~iniciar sesión en) {query:strict} ?([mi|el] <popularApp>) +2.5`,
        '^ (~iniciar|~usar|~utilizar|!vamos <goTo>) {query:name} {isCapitalized=true}',
        '^ [<open>|<goTo>|~iniciar|~usar|~mostrar|~enseñar|~ver] _ ([el|la|mi] {query:appLabel}) $ +1',
        `^ (<open>|<goTo>) {query:strict} ?([mi|mis|el|la|los|las] (correo|email|navegador|galería|mensajes|contactos
          |música|fotos|mapas|banco)) $ +4`,
        '^ {query:strict} ?<popularApp> $',
        '^ <open> {query:strict} ?([la|mi] <appNoun> (de|del) {word}) {query:name} +3',
      ],
    },
    {
      intent: 'tool.open',
      examples: ['Abre el gestor de archivos', 'Escanea un documento'],
      patterns: [
        `^ (<open>|<goTo>|~iniciar|~usar|~sacar !!(la (cámara|calculadora))) {query:strict} ?([el|la|las|los|mi|mis]
          <tool>) $ +6`,
        `^ ((~mostrar|~enseñar|~ver) [mis|los|las] (archivos {tool=files}|herramientas {tool=tools}
          |conversaciones {tool=conversations})) $ +3`,
        '^ ((~hacer|~tomar|~sacar) (un|una) (foto|fotografía|selfie|selfi)|~grabar un vídeo) {tool=camera} $ +3',
        `^ ((~probar|mide) (el rendimiento|la velocidad) (del|de mi) (móvil|teléfono|celular)
          |~hacer (un|una) (benchmark|(prueba|test) de rendimiento)) {tool=benchmark} $ +3`,
        `^ ((~limpiar|~liberar) [el|mi|la] (móvil|teléfono|celular|almacenamiento|espacio|basura|caché))
          {tool=cleaner} $ +3`,
        '^ (~escanear [un|una|este|esta|el|la] (documento|página|recibo|factura|papel|esto)) {tool=scanner} $ +3',
      ],
    },
  ],
};
