import type { ReactElement } from 'react';
import { DIALOG_OUTCOMES } from '../../fakes/widgets/widgetHost';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, type SectionProps } from '../controls';

export function WidgetsSection({ phone: { widgetHost } }: SectionProps): ReactElement {
  const { bindOutcome, configureOutcome } = widgetHost;
  return (
    <PanelSection title="Other apps’ widgets">
      <SelectControl
        label="Consent dialog"
        options={DIALOG_OUTCOMES}
        value={useFakeState(bindOutcome)}
        onChange={bindOutcome.set}
      />
      <SelectControl
        label="Configuration screen"
        options={DIALOG_OUTCOMES}
        value={useFakeState(configureOutcome)}
        onChange={configureOutcome.set}
      />
    </PanelSection>
  );
}
