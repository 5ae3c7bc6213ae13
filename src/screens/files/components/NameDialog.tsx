import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { call, type SagaGenerator } from 'typed-redux-saga';
import { useFileQuery } from '../../../components/files/useFileQuery';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { TextDialog } from '../../../components/overlays/Dialog';
import { collectNames, completeName, findNameProblem, MAX_NAME_BYTES } from '../../../domain/files/entryNames';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import { getServices } from '../../../store/effects';
import { createDirectory, renameEntry } from '../../../store/fileManager/sagas';
import { selectFilePreferences } from '../../../store/fileManager/slice';

interface NameDialogProps {
  parentPath: string;
  /** The entry to rename. Without it the dialog creates a directory. */
  entry?: DirectoryEntry;
  onClose: () => void;
}

function* listNames(path: string): SagaGenerator<Set<string>> {
  return collectNames(yield* call((yield* getServices()).fileSystem.listDirectory, path));
}

export function NameDialog({ parentPath, entry, onClose }: NameDialogProps): ReactElement {
  const t = useTranslator('files');
  const tCommon = useTranslator('common');
  const { runSaga } = useRuntime();
  const { showsHidden } = useSelector(selectFilePreferences);
  const takenNames = useFileQuery(listNames, parentPath).result?.data;

  function validateName(typedName: string): string | null {
    const name = entry ? completeName(typedName, entry) : typedName;
    const isOwnName = name.toLowerCase() === entry?.name.toLowerCase();
    const problem = findNameProblem(name, isOwnName ? undefined : takenNames, showsHidden);
    return problem && t(`nameProblem.${problem}`);
  }

  return (
    <TextDialog
      title={entry ? tCommon('rename') : t('newDirectory')}
      fieldLabel={t('name')}
      initialText={entry?.name}
      maxLength={MAX_NAME_BYTES}
      validateText={validateName}
      onSubmit={name =>
        entry
          ? runSaga(renameEntry, entry.path, completeName(name, entry))
          : runSaga(createDirectory, `${parentPath}/${name}`)
      }
      onClose={onClose}
    />
  );
}
