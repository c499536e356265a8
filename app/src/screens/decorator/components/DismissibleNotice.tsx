import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

/** Overlays the canvas. With large text on a small phone, a notice above it would leave it no height. */
export function DismissibleNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  return (
    <View className="absolute inset-x-4 top-3">
      <Notice message={message}>
        <Button variant="tertiary" label={t('decorator.dismiss')} onPress={() => setIsDismissed(true)} />
      </Notice>
    </View>
  );
}
