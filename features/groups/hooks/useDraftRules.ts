import { create } from 'zustand';

import type { CommandInput } from '@/domain/api/commands';

type DraftRule = CommandInput<'createGroup'>['rules'][number];

/** The rules of the group that is being made. They are written on a screen of their own. */
export const useDraftRules = create<{ rules: DraftRule[] }>(() => ({ rules: [] }));

export const putDraftRule = (rule: DraftRule) =>
  useDraftRules.setState(({ rules }) => ({
    rules: [...new Map([...rules, rule].map((each) => [each.ruleId, each])).values()],
  }));

export const dropDraftRule = (id: string) =>
  useDraftRules.setState(({ rules }) => ({ rules: rules.filter(({ ruleId }) => ruleId !== id) }));

export const clearDraftRules = () => useDraftRules.setState({ rules: [] });
