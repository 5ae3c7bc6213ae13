import { useState, type ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Thumbnail } from '../../../components/files/Thumbnail';
import { useEntryText } from '../../../components/files/useEntryText';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { CheckRow, ListRow, ListSection } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { listResolutions } from '../../../store/fileManager/planning';
import { conflictResolved, operationCancelled, selectNameConflict } from '../../../store/fileManager/slice';

const BUTTON_VARIANTS = { keepBoth: 'primary', merge: 'secondary', replace: 'destructive', skip: 'secondary' } as const;

export function ConflictSheet(): ReactElement | null {
  const t = useTranslator('files');
  const { describeEntry } = useEntryText();
  const dispatch = useDispatch();
  const conflict = useSelector(selectNameConflict);
  const [appliesToAll, setAppliesToAll] = useState(false);
  if (!conflict) return null;
  const { source, existing, hasMore } = conflict;
  return (
    <Sheet
      title={t('conflictTitle')}
      onClose={() => dispatch(operationCancelled())}
      footer={listResolutions(conflict).map(resolution => (
        <Button
          key={resolution}
          label={t(`resolution.${resolution}`)}
          variant={BUTTON_VARIANTS[resolution]}
          onPress={() => {
            setAppliesToAll(false);
            dispatch(conflictResolved({ resolution, appliesToAll }));
          }}
        />
      ))}
    >
      <Text tone="muted" numberOfLines={2} className="px-1">
        {existing.name}
      </Text>
      <ListSection>
        <ListRow
          title={t('existingVersion')}
          subtitle={describeEntry(existing)}
          leading={<Thumbnail entry={existing} size={42} />}
        />
        <ListRow
          title={t('incomingVersion')}
          subtitle={describeEntry(source)}
          leading={<Thumbnail entry={source} size={42} />}
        />
        {hasMore && (
          <CheckRow
            role="checkbox"
            title={t('applyToAll')}
            isChecked={appliesToAll}
            onPress={() => setAppliesToAll(!appliesToAll)}
          />
        )}
      </ListSection>
    </Sheet>
  );
}
