import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { TextDialog } from '../../../components/overlays/Dialog';
import { getComparisonKey, MAX_LIST_NAME_LENGTH, type List } from '../../../domain/lists';
import { selectLists } from '../../../store/lists/slice';

interface ListNameDialogProps {
  /** Absent for a new list. */
  list?: List;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function ListNameDialog({ list, ...dialogProps }: ListNameDialogProps): ReactElement {
  const t = useTranslator('lists');
  const takenKeys = useSelector(selectLists)
    .filter(({ id }) => id !== list?.id)
    .map(({ name }) => getComparisonKey(name));
  return (
    <TextDialog
      {...dialogProps}
      title={t(list ? 'renameList' : 'newList')}
      fieldLabel={t('nameLabel')}
      initialText={list?.name}
      maxLength={MAX_LIST_NAME_LENGTH}
      validateText={name => (takenKeys.includes(getComparisonKey(name)) ? t('nameTaken') : null)}
    />
  );
}
