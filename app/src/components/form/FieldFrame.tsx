import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIssueMessage } from '@/hooks/useIssueMessage';
import type { ValidationIssue } from '@/types/validation.types';

import { Text } from '../Text';

interface FieldFrameProps {
  label: string;
  issue?: ValidationIssue;
  children: ReactNode;
}

/** The label above a control and the error below it. The control carries its own accessible name. */
export function FieldFrame({ label, issue, children }: FieldFrameProps): ReactNode {
  const getIssueMessage = useIssueMessage();
  const errorMessage = issue && getIssueMessage(issue);
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {label}
      </Text>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="detail" tone="danger" className="px-1">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
