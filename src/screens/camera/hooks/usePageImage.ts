import { useCallback } from 'react';
import { useServiceQuery, type ServiceQuery } from '../../../components/hooks/useServiceQuery';
import type { Services } from '../../../services';
import type { ScanPage } from '../../../store/camera/slice';
import { renderPage } from '../scan/imaging';
import { readPreview } from '../scan/sagas';

/** Returns the URI of `page` rendered at `lengthPx`, or of its unprocessed photo without `lengthPx`. */
export function usePageImage(page: ScanPage, lengthPx?: number): ServiceQuery<string> {
  return useServiceQuery(
    useCallback(
      async ({ fileSystem }: Services) => {
        const photoBase64 = await readPreview(fileSystem, page.id);
        return `data:image/jpeg;base64,${lengthPx ? renderPage(photoBase64, page, lengthPx) : photoBase64}`;
      },
      [lengthPx, page],
    ),
  );
}
