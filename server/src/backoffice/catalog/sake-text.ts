import { GRADE_NAMES, localizeText, type Sake } from '@kikicho/domain';
import { joinDetails } from '../lists/list-parts';

export function getSakeName({ name }: Pick<Sake, 'name'>): string {
  return localizeText(name, 'en');
}

export function getSecondarySakeName(sake: Pick<Sake, 'name'>): string | undefined {
  return [sake.name.ja, sake.name.ko].find((name) => name && name !== getSakeName(sake));
}

export function describePolishing({ polishingRatio }: Pick<Sake, 'polishingRatio'>): string {
  return polishingRatio === null ? '' : `Polished to ${polishingRatio}%`;
}

/** Returns the fields that distinguish two sake with the same name. */
export function getSakeSummary(sake: Pick<Sake, 'brewery' | 'grade' | 'polishingRatio'>): string {
  const gradeName = sake.grade !== 'other' && GRADE_NAMES[sake.grade].en;
  return joinDetails([sake.brewery, gradeName, describePolishing(sake)]);
}
