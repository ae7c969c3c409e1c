import { useTranslation } from 'react-i18next';
import { LOCAL_USER_ID } from '../../../common/records/recordFields';
import { useRecord } from '../records/useRecord';

export function useAuthorName(userId: string): string {
  const { t } = useTranslation();
  const { data: member } = useRecord('member', userId, { includeDeleted: true });

  return userId === LOCAL_USER_ID
    ? t('history.detail.localAuthor')
    : (member?.name ?? t('history.detail.unknownAuthor'));
}
