import type { Property, SaleRestriction } from '@/api';
import { SALE_RESTRICTION_LABELS } from '@/features/listing';
import { findLettingBan, isRentFrozen, LETTING_RULES_YEAR } from '@/finance';

interface Warning {
  title: string;
  message: string;
}

const RESTRICTION_EXPLANATIONS: Record<SaleRestriction, string> = {
  life_annuity:
    'the price is only the first payment. You also pay the seller for life, and they may stay in the home.',
  bare_ownership: 'someone else keeps the right to live in it or let it, so you get no rent.',
  deferred_sale: 'the price is only the first payment, and monthly instalments follow.',
  managed_residence: 'a commercial lease ties it to an operator, so you cannot let it freely.',
  auction: 'the price is only the opening bid.',
  implausible_price: 'it is too low for this surface. It may be a mistake, or cover only a share.',
};

function findRestrictionWarning({ saleRestriction }: Property): Warning | null {
  return (
    saleRestriction && {
      title: `${SALE_RESTRICTION_LABELS[saleRestriction]}:`,
      message: RESTRICTION_EXPLANATIONS[saleRestriction],
    }
  );
}

function findEnergyWarning(property: Property, holdYears: number, today: Date): Warning | null {
  const { energyClass } = property;
  const ban = findLettingBan(energyClass, holdYears, today);
  const consequences = [
    ban &&
      `cannot be newly let ${ban.isInForce ? 'since' : 'from'} 1\u00a0January ${ban.startYear}`,
    isRentFrozen(energyClass) && 'the rent is frozen',
  ].filter(Boolean);
  if (consequences.length === 0) return null;
  return {
    title: `Energy class ${energyClass}:`,
    message: `${consequences.join(', and ')} (rules as of ${LETTING_RULES_YEAR}).`,
  };
}

const TENANT_WARNING: Warning = {
  title: 'Sitting tenant:',
  message: 'the current lease and its rent carry over to you. Ask to read it.',
};

/** What limits letting `property` during a holding period that starts `today`. */
export function listWarnings(property: Property, holdYears: number, today: Date): Warning[] {
  return [
    findRestrictionWarning(property),
    findEnergyWarning(property, holdYears, today),
    property.isTenanted ? TENANT_WARNING : null,
  ].filter((warning) => warning !== null);
}
