import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { AMOUNT_FIELDS } from '@/lib/amounts/amountsDraft';
import type { ValidationIssue } from '@/types/validation.types';

type Issues = Partial<Record<string, ValidationIssue>>;

interface IssueScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the section above the amount fields, whose height is their offset. */
  handleTopSectionLayout: (event: LayoutChangeEvent) => void;
  scrollToIssue: (issues: Issues) => void;
}

/** Scrolls a form to its top section when one of `topFields` is invalid, and otherwise to an invalid amount. */
export function useIssueScroll(topFields: readonly string[]): IssueScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const amountsOffsetRef = useRef(0);

  function handleTopSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    amountsOffsetRef.current = nativeEvent.layout.height;
  }

  function scrollToIssue(issues: Issues): void {
    const isInvalid = (field: string): boolean => issues[field] !== undefined;
    if (topFields.some(isInvalid)) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (AMOUNT_FIELDS.some(isInvalid)) scrollViewRef.current?.scrollTo({ y: amountsOffsetRef.current });
  }

  return { scrollViewRef, handleTopSectionLayout, scrollToIssue };
}
