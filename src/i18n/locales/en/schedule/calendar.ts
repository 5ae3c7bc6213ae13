export const calendar = {
  added: 'Added to your calendar: {{event}}.',
  addedTitle: 'Added to your calendar',
  allDay: 'all day',
  askTitle: 'What should I call the event?',
  askWhen: 'What day and time is the event?',
  found_one: 'I found one event',
  found: 'I found {{count}} events',
  inRange: {
    none: 'You have nothing on your calendar then.',
    total_one: 'You have one event',
    total: 'You have {{count}} events',
  },
  more: 'And {{count}} more',
  next: 'Your next event',
  notFound: 'I found no event that matches “{{query}}”.',
  noWritableCalendar: 'This phone has no calendar that I can add to. Add an account in your calendar app first.',
  removed: 'I removed the event from your calendar.',
  storedCreation: 'Added an event to your calendar.',
  storedQuery: 'Showed events from your calendar.',
  unsupportedRepeat:
    'I can’t add repeating events. Use your calendar app for those. For one event over several days, tell me its dates.',
  untitled: 'Untitled event',
  upcoming: {
    none: 'You have nothing coming up on your calendar.',
    total_one: 'You have one event in the next 7 days',
    total: 'You have {{count}} events in the next 7 days',
  },
};
