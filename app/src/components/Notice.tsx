import { Surface } from 'heroui-native/surface';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A warning that stays on the screen and is announced when it appears. */
export function Notice({ message, children }: NoticeProps): ReactNode {
  useAnnouncement(message);

  return (
    <Surface className="gap-3">
      <View className="flex-row gap-3">
        <View className="pt-px">
          <Icon icon={TriangleAlert} color="warning" size={18} />
        </View>
        <Text role="alert" variant="detail" className="flex-1">
          {message}
        </Text>
      </View>
      {children && <View className="flex-row flex-wrap justify-end gap-2">{children}</View>}
    </Surface>
  );
}
