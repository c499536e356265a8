import { replaceEqualDeep } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, Dimensions } from 'react-native';

import { getDatePart, toLocalDateTime } from '@/lib/time/timeZone';
import type { SystemSettings } from '@/types/device.types';
import type { LocalDate } from '@/types/time.types';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './useServices';

const [SystemSettingsContext, useSystemSettings] =
  createRequiredContext<SystemSettings>('SystemSettingsContext');
const [TodayContext, useToday] = createRequiredContext<LocalDate>('TodayContext');
/** Changes once a minute. Event handlers call `Date.now()` instead. */
const [NowContext, useNowMs] = createRequiredContext<number>('NowContext');

/** Follows the clock and the system's settings: every minute, and on return to the foreground. */
function SystemProvider({ children }: { children: ReactNode }): ReactNode {
  const { readSystemSettings } = useServices();
  const [systemSettings, setSystemSettings] = useState(readSystemSettings);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    let timer = scheduleRefresh();

    function scheduleRefresh(): ReturnType<typeof setTimeout> {
      return setTimeout(refreshState, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }

    function refreshState(): void {
      const latestSettings = readSystemSettings();
      setSystemSettings((previousSettings) => replaceEqualDeep(previousSettings, latestSettings));
      setNowMs(Date.now());
      clearTimeout(timer);
      timer = scheduleRefresh();
    }

    const appStateSubscription = AppState.addEventListener('change', refreshState);
    const dimensionsSubscription = Dimensions.addEventListener('change', refreshState);
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
      dimensionsSubscription.remove();
    };
  }, [readSystemSettings]);

  return (
    <SystemSettingsContext value={systemSettings}>
      <TodayContext value={getDatePart(toLocalDateTime(nowMs, systemSettings.timeZone))}>
        <NowContext value={nowMs}>{children}</NowContext>
      </TodayContext>
    </SystemSettingsContext>
  );
}

export { SystemProvider, useNowMs, useSystemSettings, useToday };
