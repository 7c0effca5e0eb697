const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value) {
  return numberFormat.format(value);
}
