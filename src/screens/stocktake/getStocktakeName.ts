export function getStocktakeName({location}: {location: string}): string {
  return location || 'Whole shop';
}
