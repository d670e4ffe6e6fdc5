const GTIN_PATTERN = /^(\d{8}|\d{12,13})$/;

export function calculateCheckDigit(payloadDigits: string): number {
  const weightedSum = [...payloadDigits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

/** Strips separators and widens UPC-A to EAN-13: iOS and Android report it in different lengths. */
export function normalizeBarcode(input: string): string {
  const digits = input.normalize('NFKC').replace(/[\s-]/g, '');
  return /^\d{12}$/.test(digits) ? `0${digits}` : digits;
}

export function isValidBarcode(digits: string): boolean {
  return (
    GTIN_PATTERN.test(digits) &&
    calculateCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1))
  );
}
