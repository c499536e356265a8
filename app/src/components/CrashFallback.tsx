import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { createI18n } from '@/i18n/createI18n';
import { createFormatter } from '@/lib/locale/formatter';
import { resolveLanguage } from '@/lib/locale/language';
import { UnsupportedStoreVersionError } from '@/services/store/manifest';
import type { Device } from '@/types/device.types';

import { Text } from './Text';

interface CrashFallbackProps {
  device: Device;
  error: unknown;
  onRetry: () => void;
}

/** Depends on no provider and not on the store, since any of them may be what failed. */
export function CrashFallback({ device, error, onRetry }: CrashFallbackProps): ReactNode {
  const language = resolveLanguage('system', device.readSystemSettings().languageTags);
  const { t } = createI18n(language, createFormatter(language, true));

  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="w-full max-w-content grow items-center justify-center gap-3 self-center px-6 py-16"
    >
      <Text role="heading" aria-level={1} variant="heading" className="text-center">
        {t('common.crash.title')}
      </Text>
      <Text tone="muted" className="text-center">
        {error instanceof UnsupportedStoreVersionError
          ? t('common.crash.newerData')
          : t('common.crash.description')}
      </Text>
      <Pressable
        role="button"
        onPress={() => onRetry()}
        className="mt-3 min-h-12 justify-center rounded-3xl bg-foreground px-6 py-2 active:opacity-60"
      >
        <Text variant="strong" tone="background" className="text-center">
          {t('common.crash.retry')}
        </Text>
      </Pressable>
    </ScrollView>
  );
}
