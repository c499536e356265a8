import { Surface } from 'heroui-native/surface';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

export function FileCard({ fileName, detail }: { fileName: string; detail?: string }): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Surface className="flex-row items-center gap-3">
      {!isSingleColumn && <IconDisc icon={FileText} />}
      <View className="flex-1">
        <Text variant="label">{fileName}</Text>
        {detail !== undefined && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </Surface>
  );
}
