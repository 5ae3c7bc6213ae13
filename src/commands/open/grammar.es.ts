import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    open: '[me] (~abrir | ~lanzar | ~ejecutar | ~arrancar | ~cargar | (~ir|~acceder|~llevarme) (a|al) | ~entrar (en|a|al) | métete en | open)',
    appNoun: '(app | aplicación) +2',
    documentNoun: `~archivo | ~fichero | ~documento | pdf | doc | docx | hoja de cálculo | planilla | excel | xlsx | csv | presentación | diapositivas | powerpoint | pptx
  | ebook | epub | txt | zip | odt | ods | ~factura | ~recibo | contrato | presupuesto | cv | currículum | manual | tarjeta de embarque | ~nómina
  | extracto | declaración de la renta | certificado | apuntes | temario | tesis | escaneo | ~descarga | adjunto | justificante | póliza`,
    mediaNoun:
      '~foto | imagen | captura | jpg | png | vídeo | grabación | nota de voz | audio | libro | ~billete | ~boleto | ~entrada | informe | pasaporte | mp',
    tool: `([(gestor|explorador|administrador) de] archivos) {tool=files} | (limpiador|limpieza) {tool=cleaner}
  | ([contador de] pasos | podómetro | cuentapasos) {tool=steps} | cámara [de fotos] {tool=camera} | escáner [de documentos] {tool=scanner}
  | calculadora [de voz] {tool=calculator} | [bloc de] notas {tool=notes} | listas {tool=lists}
  | (conversor|convertidor) [de (unidades|~moneda|divisas)] {tool=converter} | (benchmark|(prueba|test) de rendimiento) {tool=benchmark}
  | herramientas {tool=tools} | [historial de] conversaciones {tool=conversations} | memoria {tool=memory}`,
  },
  rules: [
    {
      intent: 'file.open',
      examples: ['Abre el contrato de alquiler', 'Enséñame la última factura'],
      patterns: [
        '^ <open> {query:phrase} ?(<documentNoun>|<mediaNoun>) +2.5',
        '^ ([me] (~mostrar|~enseñar|~buscar|~encontrar|~ver|~leer|~sacar|~poner|dónde está) !(un|una|cómo)) {query:name} ?<documentNoun> +1.5',
        '^ ([me] (~mostrar|~enseñar|~buscar|~encontrar|~ver|~leer|~poner|~reproducir|~escuchar) !(un|una|cómo|fotos)) {query:name} ?<mediaNoun> +1',
        '^ (<open>|!~leerme <show>|~poner|~reproducir) {query:name} ?((archivo|fichero|documento|pdf) [<named>] {word}|nota de voz) {query:phrase} +4',
        '^ (<open> (el|la|los|las|mi|mis)) {query:name} +1.5',
      ],
    },
    {
      intent: 'app.open',
      examples: ['Abre Mapas'],
      modifiers:
        '(en|desde|con) [mi|el|la] (móvil|teléfono|celular|iphone|ipad|tablet|portátil|ordenador|tele|televisión)',
      patterns: [
        '^ (!vamos <open>) {query:name} +1.5',
        '^ (<open>|~iniciar|~usar|~utilizar|<show>|<want>|~poner|~activar|~empezar) {query:name} <appNoun> [_ <named>] {query:name} +1',
        '^ ~iniciar {query:name}',
        '^ [<open>|~iniciar|~usar|~mostrar|~enseñar|~ver] [el|la|mi] {query:appLabel} $ +1',
      ],
    },
    {
      intent: 'tool.open',
      examples: ['Abre el gestor de archivos', 'Escanea un documento'],
      patterns: [
        '^ (<open>|~iniciar|~usar) {query:strict} ?([el|la|las|los|mi|mis] <tool>) $ +3',
        '^ ((~hacer|~tomar|~sacar) (un|una) (foto|fotografía|selfie|selfi) | ~grabar un vídeo) {tool=camera} $ +3',
        '^ (~escanear [un|una|este|esta|el|la] (documento|página|recibo|factura|papel|esto)) {tool=scanner} $ +3',
        '^ ((~limpiar|~liberar) [el|mi|la] (móvil|teléfono|celular|almacenamiento|espacio|basura|caché)) {tool=cleaner} $ +3',
        '^ ((~probar|mide) (el rendimiento|la velocidad) (del|de mi) (móvil|teléfono|celular) | ~hacer (un|una) (benchmark|(prueba|test) de rendimiento)) {tool=benchmark} $ +3',
        '^ ((~mostrar|~enseñar|~ver) [mis|los|las] (archivos {tool=files}|herramientas {tool=tools}|conversaciones {tool=conversations})) $ +3',
      ],
    },
  ],
};
