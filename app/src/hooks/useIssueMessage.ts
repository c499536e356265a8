import { useTranslation } from 'react-i18next';

import type { ValidationIssue } from '@/types/validation.types';

/** Returns a function that states a violated rule in the user's language. */
export function useIssueMessage(): (issue: ValidationIssue) => string {
  const { t } = useTranslation();
  return (issue) => t(`validation.${issue.rule}`, { replace: issue });
}
