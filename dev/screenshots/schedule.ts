import type { PhoneDriver } from '../web/phoneDriver';
import type { Scenario } from './scenario';

type Request = [englishText: string, spanishText: string];

const TIMER_REQUEST: Request = ['Set a pasta timer for 8 minutes', 'Pon un temporizador de 8 minutos para la pasta'];
const ALARM_REQUEST: Request = ['Set an alarm for 10:15', 'Pon una alarma a las 10:15'];
const REMINDER_REQUEST: Request = ['Remind me at 10 to call the bank', 'Recuérdame a las 10 llamar al banco'];

function createScenario(name: string, requests: Request[], finishScreen?: Scenario['prepareScreen']): Scenario {
  return {
    name,
    async prepareScreen(driver) {
      for (const request of requests) await driver.submitText(driver.selectText(...request));
      await finishScreen?.(driver);
    },
  };
}

async function openSchedule(driver: PhoneDriver): Promise<void> {
  await driver.openRoute({ name: 'Schedule' });
  await driver.page.getByRole('heading', { name: driver.getTranslator('schedule')('title') }).waitFor();
}

async function openEditor(driver: PhoneDriver): Promise<void> {
  await openSchedule(driver);
  await driver.pressButton(driver.getTranslator('common')('add'));
}

async function openPicker(driver: PhoneDriver, mode: 'date' | 'time'): Promise<void> {
  const name = driver.getTranslator('schedule')(`editor.${mode}`);
  await openEditor(driver);
  await driver.page.getByRole('dialog').getByRole('button', { name }).click();
  await driver.page.getByRole('heading', { name, exact: true }).waitFor();
}

async function advanceClock(driver: PhoneDriver, minutes: number): Promise<void> {
  await driver.page.evaluate(durationMs => window.phone.clock.advanceBy(durationMs), minutes * 60_000);
}

async function ringFullScreen(driver: PhoneDriver, minutes: number): Promise<void> {
  await driver.page.evaluate(() => window.phone.alerts.opensFullScreen.set(true));
  await advanceClock(driver, minutes);
  await driver.page.getByTestId('ringing-screen').waitFor();
}

export const scheduleScenarios: Scenario[] = [
  createScenario('schedule', [TIMER_REQUEST], openSchedule),
  { name: 'schedule-empty', setup: 'empty', prepareScreen: openSchedule },
  {
    ...createScenario(
      'schedule-due',
      [REMINDER_REQUEST, ALARM_REQUEST, TIMER_REQUEST, ['Cancel the timer', 'Cancela el temporizador']],
      async driver => {
        await driver.page.evaluate(() => window.phone.permissions.setStatus('notifications', 'denied'));
        await advanceClock(driver, 25);
        await openSchedule(driver);
      },
    ),
    setup: 'empty',
  },
  createScenario('schedule-editor', [], openEditor),
  createScenario('schedule-editor-timer', [], async driver => {
    await openEditor(driver);
    await driver.page.getByRole('radio', { name: driver.getTranslator('schedule')('timer.name') }).click();
  }),
  createScenario('schedule-editor-discard', [], async driver => {
    await openEditor(driver);
    await driver.page.getByRole('dialog').getByRole('checkbox').first().click();
    await driver.pressBack();
    await driver.page.getByRole('heading', { name: driver.getTranslator('common')('discardTitle') }).waitFor();
  }),
  createScenario('schedule-date-picker', [], driver => openPicker(driver, 'date')),
  createScenario('schedule-time-picker', [], driver => openPicker(driver, 'time')),
  createScenario('schedule-notification', [REMINDER_REQUEST], driver => advanceClock(driver, 20)),
  createScenario('ringing-alarm', [ALARM_REQUEST], driver => ringFullScreen(driver, 34)),
  createScenario('ringing-timer', [TIMER_REQUEST], driver => ringFullScreen(driver, 8.2)),
  createScenario('card-timer', [TIMER_REQUEST], driver => advanceClock(driver, 2.5)),
  createScenario('card-reminder-and-alarm', [REMINDER_REQUEST, ALARM_REQUEST]),
  createScenario('card-reminder-list', [
    ['What are my reminders?', '¿Qué recordatorios tengo?'],
    ['Delete all my reminders', 'Borra todos mis recordatorios'],
  ]),
  createScenario('card-calendar', [
    ['What’s on my calendar today?', '¿Qué tengo hoy en el calendario?'],
    ['Schedule dinner with Ana on Friday at 8 pm', 'Agenda una cena con Ana el viernes a las 8 de la tarde'],
  ]),
  createScenario('card-device', [
    ['How much battery do I have?', '¿Cuánta batería me queda?'],
    ['Next song', 'Siguiente canción'],
    ['What’s the weather like?', '¿Qué tiempo hace?'],
  ]),
];
