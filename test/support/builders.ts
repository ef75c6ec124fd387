/** A Thursday. */
export const TODAY = '2027-01-14';
export const TOMORROW = '2027-01-15';

let sequenceNumber = 0;

/** Each outfit gets a new ID and a later `createdAt` than the previous one. */
export function buildOutfit(overrides = {}) {
  sequenceNumber += 1;
  return {
    id: `outfit-${sequenceNumber}`,
    title: 'Blue blazer',
    occasion: 'Work',
    plannedDate: TODAY,
    notes: null,
    status: 'planned',
    wornDate: null,
    createdAt: sequenceNumber,
    updatedAt: sequenceNumber,
    deletedAt: null,
    ...overrides,
  };
}

export function buildWornOutfit(overrides = {}) {
  const wornDate = overrides.wornDate ?? TODAY;
  return buildOutfit({ status: 'worn', wornDate, plannedDate: wornDate, ...overrides });
}

export function getTitles(outfits) {
  return outfits.map(({ title }) => title);
}
