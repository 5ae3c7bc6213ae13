import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { CheckRow, ListSection, SwitchRow } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { SORT_ORDERS } from '../../../domain/files/sorting';
import { filePreferencesChanged, selectFilePreferences } from '../../../store/fileManager/slice';

export type OrderName = 'collectionOrder' | 'directoryOrder';

export function SortSheet({ orderName, onClose }: { orderName: OrderName; onClose: () => void }): ReactElement {
  const t = useTranslator('files');
  const dispatch = useDispatch();
  const preferences = useSelector(selectFilePreferences);
  return (
    <Sheet title={t('sortTitle')} onClose={onClose}>
      <ListSection>
        {SORT_ORDERS.map(order => (
          <CheckRow
            key={order}
            title={t(`sortOrder.${order}`)}
            isChecked={order === preferences[orderName]}
            onPress={() => {
              dispatch(filePreferencesChanged({ [orderName]: order }));
              onClose();
            }}
          />
        ))}
      </ListSection>
      {orderName === 'directoryOrder' && (
        <ListSection>
          <SwitchRow
            title={t('showHidden')}
            isOn={preferences.showsHidden}
            onChange={showsHidden => dispatch(filePreferencesChanged({ showsHidden }))}
          />
        </ListSection>
      )}
    </Sheet>
  );
}
