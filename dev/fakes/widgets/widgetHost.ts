import type { AppProfile } from '../../../src/services/apps/apps';
import type { WidgetHostService, WidgetProvider } from '../../../src/services/widgets';
import { drawSampleWidget, SAMPLE_PROVIDERS, type SampleProvider } from '../../samples/widgetProviders';
import { requestActivityResult } from '../activities';
import type { BaseFakes } from '../base';
import { convertToAsync, createState, type FakeState } from '../device';

export const DIALOG_OUTCOMES = ['accepted', 'cancelled', 'failed'] as const;
type DialogOutcome = (typeof DIALOG_OUTCOMES)[number];

interface Allocation {
  widgetId: number;
  /** Set once the id is bound. */
  component?: string;
}

export interface FakeWidgetHost extends WidgetHostService {
  /** What happens in the system's consent dialog. */
  bindOutcome: FakeState<DialogOutcome>;
  /** What happens in a provider's configuration activity. */
  configureOutcome: FakeState<DialogOutcome>;
  getBoundSample: (widgetId: number) => SampleProvider | undefined;
}

export function createFakeWidgetHost({ apps, device, system, windows }: BaseFakes): FakeWidgetHost {
  const allocations = device.createDurableState<Allocation[]>('widgetAllocations', []);
  const lastId = device.createDurableState('lastWidgetId', 0);
  const bindOutcome = createState<DialogOutcome>('accepted');
  const configureOutcome = createState<DialogOutcome>('accepted');

  const findSample = (component?: string): SampleProvider | undefined =>
    SAMPLE_PROVIDERS.find(sample => sample.component === component);
  const getBoundSample = (widgetId: number): SampleProvider | undefined =>
    findSample(allocations.get().find(allocation => allocation.widgetId === widgetId)?.component);
  const listOtherAllocations = (widgetId: number): Allocation[] =>
    allocations.get().filter(allocation => allocation.widgetId !== widgetId);

  function listProviders(): WidgetProvider[] {
    const language = system.getLocale().languageCode === 'es' ? 'es' : 'en';
    return apps.installedApps
      .get()
      .filter(({ profile }) => profile === 'personal' || !apps.isWorkProfilePaused.get())
      .flatMap(({ packageName, label: appLabel, profile }) =>
        SAMPLE_PROVIDERS.filter(({ component }) => component.startsWith(`${packageName}/`)).map(
          ({ labels, headlines, color, ...provider }) => ({ ...provider, label: labels[language], appLabel, profile }),
        ),
      );
  }

  function resolveSample(component: string, profile: AppProfile): SampleProvider {
    if (!listProviders().some(provider => provider.component === component && provider.profile === profile))
      throw new Error(`No widget provider ${component} in the ${profile} profile`);
    return findSample(component)!;
  }

  async function showDialog(callName: string, widgetId: number, outcome: FakeState<DialogOutcome>): Promise<boolean> {
    device.logCall(callName, widgetId);
    if (outcome.get() === 'failed') throw new Error(`${callName} could not start its activity`);
    return requestActivityResult(windows, 'Widget', () => outcome.get() === 'accepted');
  }

  // Android deletes the widget ids of an uninstalled app.
  apps.onAppsChange(({ removedPackage }) => {
    if (!removedPackage) return;
    allocations.set(
      allocations.get().filter(({ component }) => !component?.startsWith(`${removedPackage.packageName}/`)),
    );
  });

  return {
    bindOutcome,
    configureOutcome,
    getBoundSample,
    listProviders: convertToAsync(listProviders),
    loadPreview: convertToAsync((component, profile) => {
      const sample = resolveSample(component, profile);
      return drawSampleWidget(sample, system.getLocale().languageCode, sample.width.targetCellCount * 84, 96);
    }),
    allocateWidgetId: convertToAsync(() => {
      lastId.set(lastId.get() + 1);
      allocations.set([...allocations.get(), { widgetId: lastId.get() }]);
      return lastId.get();
    }),
    async bindWidget(widgetId, component, profile) {
      resolveSample(component, profile);
      const isAccepted = await showDialog('widgetHost.bindWidget', widgetId, bindOutcome);
      if (isAccepted) allocations.set([...listOtherAllocations(widgetId), { widgetId, component }]);
      return isAccepted;
    },
    async configureWidget(widgetId) {
      if (!getBoundSample(widgetId)) throw new Error(`widgetId ${widgetId} is not bound`);
      return showDialog('widgetHost.configureWidget', widgetId, configureOutcome);
    },
    checkBound: convertToAsync(widgetId => getBoundSample(widgetId) !== undefined),
    listWidgetIds: convertToAsync(() => allocations.get().map(({ widgetId }) => widgetId)),
    deleteWidgetId: convertToAsync(widgetId => {
      device.logCall('widgetHost.deleteWidgetId', widgetId);
      allocations.set(listOtherAllocations(widgetId));
    }),
  };
}
