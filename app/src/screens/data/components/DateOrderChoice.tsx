import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';

import type { DateOrderPrompt } from '../hooks/useCsvImport';

export function DateOrderChoice({ question, onAnswer }: DateOrderPrompt): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Surface className="gap-2">
      <Text role="heading" aria-level={2} variant="heading">
        {t('csv.import.dateOrderTitle', { text: question.text })}
      </Text>
      <Text tone="muted" className="mb-2">
        {t('csv.import.dateOrderDescription')}
      </Text>
      {question.orders.map((order) => {
        const date = question.readings[order];
        return (
          date !== null && (
            <Button
              key={order}
              variant="tertiary"
              label={formatDate(date, 'longWithYear')}
              onPress={() => onAnswer(order)}
            />
          )
        );
      })}
    </Surface>
  );
}
