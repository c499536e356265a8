import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreQuery } from '@/contexts/useStoreQuery';
import { useTryWrite } from '@/hooks/useTryWrite';
import { dismissUnreadableNotice, hasNewUnreadableValues } from '@/services/store/unreadable.service';

import { Button } from './Button';
import { Notice } from './Notice';

/** Shows while there is unreadable data that the user has not dismissed, and always when `isPersistent`. */
export function UnreadableDataNotice({ isPersistent = false }: { isPersistent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tryWrite = useTryWrite();
  const hasNewValues = useStoreQuery(['hasNewUnreadableValues'], hasNewUnreadableValues);
  if (!hasNewValues && !isPersistent) return null;

  return (
    <Notice message={t('unreadable.notice')}>
      {!isPersistent && (
        <Button
          variant="ghost"
          label={t('unreadable.dismiss')}
          onPress={() => tryWrite(dismissUnreadableNotice)}
        />
      )}
      <Button
        variant="tertiary"
        label={t('unreadable.details')}
        onPress={() => navigation.navigate('UnreadableData')}
      />
    </Notice>
  );
}
