import { MAX_BACKUP_MEGABYTES } from '../../../../../contracts/limits';
import type { backup as english } from '../../en/premium/backup';

export const backup: typeof english = {
  title: 'Copia de seguridad',
  contents:
    'Incluye conversaciones, memoria, pantalla de inicio, ajustes y tu lista de apps. Las notas, las listas, los recordatorios y los archivos solo están en este teléfono.',
  backUpNow: 'Hacer copia',
  restore: 'Restaurar',
  automatic: 'Copia automática',
  automaticHint: 'Poco después de cada cambio',
  lastBackup: 'Última copia: {{time}}',
  neverBackedUp: 'Todavía no hay nada guardado en la nube.',
  states: {
    saved: 'Tu copia está en la nube',
    empty: 'Aún no hay copia',
    existingBackup: 'Tu copia está lista para restaurar',
    otherAccount: 'La copia está en pausa',
  },
  conflicts: {
    existingBackup: 'Este teléfono no la cambiará hasta que restaures o hagas una copia.',
    otherAccount: 'Este teléfono se usó con otra cuenta. No se sube nada sin tu permiso.',
  },
  confirmTitles: { existingBackup: '¿Hacer copia sin restaurar?', otherAccount: '¿Subir los datos a esta cuenta?' },
  confirmMessages: {
    existingBackup:
      'Las conversaciones y la memoria se combinan. Si cambiaste la pantalla de inicio o los ajustes en este teléfono, sustituirán a los de tu copia.',
    otherAccount:
      'Este teléfono tiene conversaciones, memoria y ajustes de otra cuenta. Se añadirán a la copia de {{email}} y pueden sustituir su pantalla de inicio y sus ajustes.',
  },
  confirm: 'Subir los datos',
  phases: {
    upload: 'Haciendo la copia…',
    download: 'Descargando tu copia…',
    setupChoice: 'Esperando tu elección',
    apply: 'Restaurando…',
    delete: 'Eliminando los datos de la nube…',
  },
  failures: {
    backupFailed: 'La copia más reciente no terminó. Tus cambios están a salvo en este teléfono.',
    backupFull: `Tu copia está llena (${MAX_BACKUP_MEGABYTES} MB) y algunas conversaciones solo están en este teléfono. Elimina las que no necesites para liberar espacio.`,
    restoreFailed:
      'No se pudo restaurar y no se cambió nada. Revisa tu conexión y el espacio libre, y toca Restaurar para continuar.',
    restoreUnreadable: 'Esta versión de Nimbo no puede leer tu copia y no se cambió nada. Actualiza Nimbo.',
    restoreUnfinished: 'La restauración necesita más espacio. Libera un poco y toca Restaurar para terminar.',
  },
  fullNotice: 'Tu copia de seguridad está llena. Elimina conversaciones para liberar espacio.',
  backedUp: 'Copia completada',
  restored: 'Restauración completada',
  setupChoice: {
    title: 'Elige tu inicio y tus ajustes',
    message:
      'Los cambiaste en este teléfono después de tu última copia. Las conversaciones y la memoria se combinan en ambos casos.',
    backup: 'Usar los de mi copia',
    phone: 'Conservar los de este teléfono',
  },
  deleteCloudData: 'Eliminar los datos de la nube',
  deleteTitle: '¿Eliminar tus datos de la nube?',
  deleteMessage:
    'Tu copia se elimina para siempre y la copia automática se desactiva en todos tus teléfonos. Lo de este teléfono se conserva.',
  deleted: 'Tus datos de la nube se eliminaron.',
  missingApps: {
    title: 'Apps que faltan',
    hint: 'De tu otro teléfono',
    message: 'Toca una app para instalarla. Su sitio en la pantalla de inicio está guardado.',
    install: 'Instalar',
    preinstalled: 'Venía con tu otro teléfono',
    remove: 'Quitar {{app}} de la lista',
    removed: 'Se quitó {{app}} de la lista',
    emptyTitle: 'Tienes todas tus apps',
    emptyMessage: 'Cuando restaures una copia, aquí verás las apps que faltan en este teléfono.',
  },
};
