import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { CSSProperties, ReactElement } from 'react';
import type { FakePhone } from '../../fakes';
import { useFakeState } from '../../web/useFakeState';

const MAX_BANNER_COUNT = 2;

const STYLES = {
  list: { position: 'absolute', inset: '40px 10px auto', display: 'grid', gap: 6 },
  banner: {
    position: 'relative',
    borderRadius: 24,
    background: '#33353c',
    boxShadow: '0 8px 24px #0007',
    color: '#fff',
    font: '14px/20px Inter_400Regular',
  },
  content: { display: 'flex', gap: 12, width: '100%', padding: '14px 48px 12px 16px', textAlign: 'left' },
  title: { display: 'block', fontFamily: 'Inter_600SemiBold', overflowWrap: 'anywhere' },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: 16 },
  actionButton: { padding: '6px 12px 16px', color: '#9ccbff', fontFamily: 'Inter_600SemiBold' },
} satisfies Record<string, CSSProperties>;

/** Draws the displayed alerts as Android's heads-up notifications. The ringing screen replaces them. */
export function AlertBanners({ phone: { alerts, windows } }: { phone: FakePhone }): ReactElement | null {
  const audibleAlerts = useFakeState(alerts.displayedAlerts).filter(alert => alert.type !== 'countdown');
  const topActivity = useFakeState(windows.activityStack).at(-1);
  if (topActivity && 'windowId' in topActivity && topActivity.initialRoute?.name === 'Ringing') return null;
  return (
    <div style={STYLES.list}>
      {audibleAlerts.slice(-MAX_BANNER_COUNT).map(alert => (
        <div key={alert.id} role="alert" data-testid="alert-banner" style={STYLES.banner}>
          <button style={STYLES.content} onClick={() => alerts.respondToAlert(alert, 'press')}>
            <span>{alert.type === 'ring' ? <AlarmClock color="#ffc670" /> : <Bell color="#9ccbff" />}</span>
            <span>
              <span style={STYLES.title}>{alert.title}</span>
              {alert.body}
            </span>
          </button>
          <button
            aria-label="Swipe away"
            style={STYLES.removeButton}
            onClick={() => alerts.respondToAlert(alert, 'remove')}
          >
            <X color="#c5c6ce" size={16} />
          </button>
          <div style={{ paddingLeft: 40 }}>
            {alert.buttons.map(({ action, label }) => (
              <button key={action} style={STYLES.actionButton} onClick={() => alerts.respondToAlert(alert, action)}>
                {label}
              </button>
            ))}
          </div>
        </div>
      ))}
    </div>
  );
}
