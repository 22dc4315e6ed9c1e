export function PotholeReviewRow() {
  return null;
}
