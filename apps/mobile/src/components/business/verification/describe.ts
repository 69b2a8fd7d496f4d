import {
  formatPhone,
  formatRegistrationNumber,
  type BusinessField,
  type HistoryEntry,
  type Issue,
  type IssueTarget,
  type PermitType,
} from '@moving-quotes/core';
import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';

/** A stored business field as people write it. */
export function fieldText(
  field: BusinessField,
  value: string | null | undefined,
  format: Formats,
  t: TFunction,
): string {
  if (!value) return t('verification.notStated');
  if (field === 'permitType') return t(`terms.permitType.${value as PermitType}`);
  if (field === 'bizRegNo') return formatRegistrationNumber(value);
  if (field === 'businessPhone') return formatPhone(value);
  return field === 'openedOn' ? format.date(value) : value;
}

/** What the issues say is wrong with one field or document. Empty if nothing is. */
export function faultsText(issues: Issue[], target: IssueTarget, t: TFunction): string {
  return issues
    .filter((issue) => issue.target === target)
    .map(({ code }) => t(`terms.issue.${code}`))
    .join(', ');
}

export function targetsText(targets: readonly IssueTarget[], t: TFunction): string {
  return targets.map((target) => t(`terms.target.${target}`)).join(', ');
}

export function faultyTargets(issues: Issue[]): IssueTarget[] {
  return [...new Set(issues.map(({ target }) => target))];
}

export function whenAndWho({ at, operator }: HistoryEntry, format: Formats): string {
  return [format.dateTime(at), operator?.displayName].filter(Boolean).join(' · ');
}

/** Why a decision went as it did: its reason, then a line for each issue or tick. */
export function groundsText({ reason, issues, checks }: HistoryEntry, t: TFunction): string {
  const points = [
    ...faultyTargets(issues).map(
      (target) => `${t(`terms.target.${target}`)}: ${faultsText(issues, target, t)}`,
    ),
    ...checks.map((check) => t(`terms.check.${check}`)),
  ];
  return [reason, ...points.map((point) => `· ${point}`)].filter(Boolean).join('\n');
}
