import Flag from 'lucide-react-native/icons/flag';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { IconButton } from '../Button';
import { useTranslator } from '../hooks/useLocalization';

// The sheet imports the backend client, which a card on Home must not evaluate.
const ReportSheet = lazy(async () => ({ default: (await import('./ReportSheet')).ReportSheet }));

export function ReportButton({ answer }: { answer: string }): ReactElement {
  const t = useTranslator('report');
  // A recycled list cell can receive another answer while the sheet is open.
  const [reportedAnswer, setReportedAnswer] = useState<string | null>(null);
  return (
    <>
      <IconButton icon={Flag} color="muted" size={18} label={t('title')} onPress={() => setReportedAnswer(answer)} />
      {reportedAnswer !== null && (
        <Suspense>
          <ReportSheet answer={reportedAnswer} onClose={() => setReportedAnswer(null)} />
        </Suspense>
      )}
    </>
  );
}
