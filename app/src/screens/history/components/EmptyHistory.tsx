import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DECORATION_STICKER_ASSETS } from '@/assets/stickers';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useHasRecords } from '@/hooks/useHasRecords';
import type { HistoryFilter } from '@/lib/records/history';

interface EmptyHistoryProps {
  filter: HistoryFilter;
  onClearSearch: () => void;
  onShowCups: () => void;
}

export function EmptyHistory({ filter, onClearSearch, onShowCups }: EmptyHistoryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRecords = useHasRecords();

  if (!hasRecords) {
    return (
      <EmptyState title={t('history.noCups.title')} description={t('history.noCups.description')}>
        <Button
          icon={Plus}
          label={t('common.addRecord')}
          onPress={() => navigation.navigate('Record', { mode: 'create' })}
        />
      </EmptyState>
    );
  }
  if (filter.terms.length > 0) {
    return (
      <EmptyState
        title={t(`history.noMatch.${filter.view}`)}
        description={t('history.noMatch.description')}
        stickerAsset={DECORATION_STICKER_ASSETS.beans}
      >
        <Button variant="tertiary" label={t('history.noMatch.action')} onPress={onClearSearch} />
      </EmptyState>
    );
  }
  return (
    filter.view === 'photos' && (
      <EmptyState
        title={t('history.noPhotos.title')}
        description={t('history.noPhotos.description')}
        stickerAsset={DECORATION_STICKER_ASSETS.rosetta}
      >
        <Button variant="tertiary" label={t('history.noPhotos.action')} onPress={onShowCups} />
      </EmptyState>
    )
  );
}
