import type { report as english } from '../../en/premium/report';

export const report: typeof english = {
  title: 'Denunciar esta respuesta',
  reasons: {
    offensive: 'Ofensiva o de odio',
    harmful: 'Peligrosa o dañina',
    inaccurate: 'Falsa o engañosa',
    other: 'Otro motivo',
  },
  privacyNote:
    'Nos enviarás el texto de esta respuesta para revisarlo. No se guarda junto a tu pregunta ni a tu cuenta.',
  submit: 'Enviar denuncia',
  sent: 'Gracias. Tu denuncia se envió.',
};
