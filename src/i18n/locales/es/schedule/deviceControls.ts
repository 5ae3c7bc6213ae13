import type { deviceControls as english } from '../../en/schedule/deviceControls';

export const deviceControls: typeof english = {
  weatherUnavailable: 'La previsión del tiempo no está disponible en esta versión de Nimbo.',
  openApp: 'Abrir {{name}}',
  battery: { label: 'Batería', level: 'La batería está al {{level}} %.' },
  charging: { label: 'Batería, cargando', level: 'La batería está al {{level}} % y cargando.' },
  flashlight: {
    busy: 'La linterna no está disponible mientras se usa la cámara.',
    missing: 'Este teléfono no tiene linterna.',
    off: 'Linterna apagada.',
    on: 'Linterna encendida.',
    turnOff: 'Apagar',
    turnOn: 'Encender',
  },
  media: {
    key: { next: 'Pista siguiente', pause: 'Pausar', play: 'Reproducir', previous: 'Pista anterior' },
    sent: {
      next: 'He pedido a tu reproductor la pista siguiente.',
      pause: 'He pedido a tu reproductor que haga una pausa.',
      play: 'He pedido a tu reproductor que continúe.',
      previous: 'He pedido a tu reproductor la pista anterior.',
      stop: 'He pedido a tu reproductor que se detenga.',
    },
  },
  volume: {
    alarm: 'Volumen de alarma',
    askLevel: '¿A qué volumen, de 0 a 100?',
    level: '{{label}} al {{level}} %.',
    media: 'Volumen multimedia',
    muted: '{{label}} silenciado.',
    openSettings: 'Ajustes de sonido',
    outOfRange: 'El volumen va de 0 a 100.',
    refused: 'El teléfono no ha permitido el cambio. Comprueba si está activado No molestar.',
    ring: 'Volumen del tono',
  },
};
