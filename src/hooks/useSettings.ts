import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesProvider';
import { formatAmount } from '../domain/amountFormat';
import type { Amount } from '../domain/records';
import type { Settings } from '../domain/settings';
import { updateSettings } from '../services/updateSettings';
import { useLocale } from '../store/environmentStore';
import { useRunAction } from './useRunAction';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settingsStore, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const runAction = useRunAction();
  return (changes) => runAction((services) => updateSettings(services, changes));
}

export function useFormatAmount(): (amount: Amount) => string {
  const currency = useSetting('currency');
  const { languageTag } = useLocale();
  return useCallback(
    (amount) => formatAmount(amount, currency, languageTag),
    [currency, languageTag],
  );
}
