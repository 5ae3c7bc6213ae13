import { MAX_BACKUP_MEGABYTES } from '../../../../../contracts/limits';

export const backup = {
  title: 'Backup',
  contents:
    'Includes conversations, memory, home screen, settings and your app list. Notes, lists, reminders and files stay on this phone only.',
  backUpNow: 'Back up now',
  restore: 'Restore',
  automatic: 'Automatic backup',
  automaticHint: 'Shortly after something changes',
  lastBackup: 'Last backup: {{time}}',
  neverBackedUp: 'Nothing is saved in the cloud yet.',
  states: {
    saved: 'Your backup is in the cloud',
    empty: 'No backup yet',
    existingBackup: 'Your backup is ready to restore',
    otherAccount: 'Backup is paused',
  },
  conflicts: {
    existingBackup: 'This phone won’t change it until you restore or back up.',
    otherAccount: 'This phone was used with another account. Nothing is uploaded unless you agree.',
  },
  confirmTitles: { existingBackup: 'Back up without restoring?', otherAccount: 'Upload to this account?' },
  confirmMessages: {
    existingBackup:
      'Conversations and memory are combined. If you changed the home screen or settings on this phone, they replace the ones in your backup.',
    otherAccount:
      'This phone has conversations, memory and settings from another account. They will be copied to the backup of {{email}}, and can replace its home screen and settings.',
  },
  confirm: 'Back up',
  phases: {
    upload: 'Backing up…',
    download: 'Downloading your backup…',
    setupChoice: 'Waiting for your choice',
    apply: 'Restoring…',
    delete: 'Deleting cloud data…',
  },
  failures: {
    backupFailed: 'The latest backup didn’t finish. Your changes are safe on this phone.',
    backupFull: `Your backup is full (${MAX_BACKUP_MEGABYTES} MB), so some conversations are only on this phone. Delete ones you don’t need to make room.`,
    restoreFailed:
      'Couldn’t restore, and nothing was changed. Check your connection and free storage, then tap Restore to continue.',
    restoreUnreadable: 'This version of Nimbo can’t read your backup, and nothing was changed. Update Nimbo.',
    restoreUnfinished: 'The restore needs more free storage. Free some up and tap Restore to finish.',
  },
  fullNotice: 'Your backup is full. Delete conversations to make room.',
  backedUp: 'Backup complete',
  restored: 'Restore complete',
  setupChoice: {
    title: 'Which home screen and settings?',
    message: 'You changed them on this phone after your last backup. Conversations and memory are combined either way.',
    backup: 'Use the ones in my backup',
    phone: 'Keep this phone’s changes',
  },
  deleteCloudData: 'Delete cloud data',
  deleteTitle: 'Delete your cloud data?',
  deleteMessage:
    'Your backup is deleted for good, and automatic backup turns off on all your phones. Everything on this phone stays.',
  deleted: 'Your cloud data was deleted.',
  missingApps: {
    title: 'Missing apps',
    hint: 'From your other phone',
    message: 'Tap an app to get it. Its spot on your home screen is saved.',
    install: 'Get',
    preinstalled: 'Came with your other phone',
    remove: 'Remove {{app}} from the list',
    removed: '{{app}} removed from the list',
    emptyTitle: 'All your apps are here',
    emptyMessage: 'After you restore a backup, the apps that this phone lacks appear here.',
  },
};
