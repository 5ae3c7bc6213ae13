import { addDays } from 'date-fns/addDays';
import { select, type SagaGenerator } from 'typed-redux-saga';
import { toWallClock } from '../../../src/domain/schedule/occurrences';
import { setTimeOfDay } from '../../../src/domain/time/timeOfDay';
import { readClock } from '../../../src/store/schedule/currentItems';
import { createItem, runItemAction } from '../../../src/store/schedule/sagas';
import { selectLanguage } from '../../../src/store/settings/slice';
import type { FakePhone } from '../../fakes';

type SampleTime = readonly [dayOffset: number, hour: number, minute: number];

const ITEMS = [
  { kind: 'reminder', en: 'Dentist', es: 'Dentista', time: [1, 9, 0], weekdays: [] },
  { kind: 'reminder', en: 'Return the library books', es: 'Devolver los libros', time: [2, 17, 30], weekdays: [] },
  { kind: 'reminder', en: 'Water the plants', es: 'Regar las plantas', time: [2, 10, 0], weekdays: [0, 3] },
  { kind: 'alarm', en: 'Work', es: 'Trabajo', time: [2, 7, 0], weekdays: [1, 2, 3, 4, 5] },
] as const;

const EVENTS = [
  { en: 'Design review', es: 'Revisión de diseño', time: [0, 11, 0], minutes: 45, location: '', color: '#0A68F0' },
  {
    en: 'Lunch with Laura',
    es: 'Comida con Laura',
    time: [0, 14, 0],
    minutes: 90,
    location: 'Café Central',
    color: '#E6367A',
  },
  { en: 'Yoga', es: 'Yoga', time: [0, 19, 30], minutes: 60, location: '', color: '#1FA588' },
  { en: 'Team meeting', es: 'Reunión de equipo', time: [1, 10, 30], minutes: 60, location: '', color: '#0A68F0' },
  {
    en: 'Train to Valencia',
    es: 'Tren a Valencia',
    time: [3, 8, 40],
    minutes: 115,
    location: 'Chamartín',
    color: '#FF9500',
  },
] as const;

export function* addScheduleSamples(phone: FakePhone): SagaGenerator<void> {
  const language = yield* select(selectLanguage);
  const { now, timeZone } = yield* readClock();
  const resolveTime = ([dayOffset, hour, minute]: SampleTime): number =>
    setTimeOfDay(addDays(now, dayOffset), { hour, minute });

  for (const sample of ITEMS) {
    const wallClock = toWallClock(resolveTime(sample.time), timeZone);
    yield* createItem({ kind: sample.kind, text: sample[language], wallClock, weekdays: [...sample.weekdays] });
  }
  const wallClock = toWallClock(resolveTime([0, 9, 30]), timeZone);
  const weekendAlarm = yield* createItem({ kind: 'alarm', wallClock, weekdays: [6, 0] });
  yield* runItemAction(weekendAlarm.id, 'switchOff');

  phone.calendar.events.set(
    EVENTS.map(({ time, minutes, location, color, ...titles }, index) => {
      const startAt = resolveTime(time);
      const endAt = startAt + minutes * 60_000;
      return { id: String(index), title: titles[language], location, color, startAt, endAt, isAllDay: false };
    }),
  );
}
