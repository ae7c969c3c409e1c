import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useCanEditReadingSet } from '../../hooks/history/useCanEditReadingSet';
import { findRequiredEdit } from '../../services/grading/findRequiredEdit';
import { Button } from '../ui/Button';

/** Shown while a missing or invalid reading prevents the grade or the advice. */
export function EditReadingsButton({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEditReadingSet(readingSet);
  const requiredEdit = findRequiredEdit(readingSet.evaluation);

  if (!canEdit || requiredEdit === undefined || requiredEdit === 'enterTarget') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      label={t(`result.${requiredEdit}`)}
      onPress={() => navigation.navigate('ReadingSetDetail', { readingSetId: readingSet.id }, { pop: true })}
    />
  );
}
