export const marketScreens = [];
export function MarketScreen() {
  return null;
}
