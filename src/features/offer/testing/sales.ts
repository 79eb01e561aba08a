/** One sale at €4,000/m² for each of `distancesKm`, with the median that the server would give. */
export function buildSales(distancesKm: (number | null)[]) {
  const sale = { month: '2026-06', surfaceM2: 45, rooms: 2, price: 180_000, priceM2: 4000 };
  return {
    items: distancesKm.map((distanceKm) => ({ ...sale, distanceKm })),
    medianPriceM2: distancesKm.length >= 5 ? sale.priceM2 : null,
  };
}
