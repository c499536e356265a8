import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/HeaderButton';
import { Text } from '@/components/Text';

import { MainLayout } from './Main.layout';

interface SettingEditorLayoutProps {
  title: string;
  description: string;
  onSave: () => void;
  children: ReactNode;
}

/** A short form with Save in the header and an explanation below its fields. */
export function SettingEditorLayout({
  title,
  description,
  onSave,
  children,
}: SettingEditorLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MainLayout title={title} headerAction={<HeaderButton label={t('common.save')} onPress={onSave} />}>
      {children}
      <Text variant="detail" tone="muted" className="px-1">
        {description}
      </Text>
    </MainLayout>
  );
}
