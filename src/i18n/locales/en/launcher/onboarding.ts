export const onboarding = {
  progress: 'Step {{number}} of {{total}}',
  continue: 'Continue',
  skip: 'Not now',
  finish: 'Go to my home screen',
  restore: 'Restore a Premium backup',
  language: {
    title: 'Hi, I’m Nimbo',
    message: 'The home screen you can talk to. Which language shall we speak?',
  },
  homeRole: {
    title: 'Always one tap away',
    message: 'Choose Nimbo as your home app. All your apps come along, and you can switch back any time.',
  },
  permissions: {
    title: 'What may I use?',
    message: 'All optional. I’ll ask later if you need one.',
    granted: 'Allowed',
    name: {
      microphone: 'Microphone',
      contacts: 'Contacts',
      notifications: 'Notifications',
      activityRecognition: 'Physical activity',
    },
    reason: {
      microphone: 'To hear you. Your voice never leaves this phone.',
      contacts: 'To call and text people by name.',
      notifications: 'To ring your reminders, alarms and timers.',
      activityRecognition: 'To count your steps.',
    },
  },
};
