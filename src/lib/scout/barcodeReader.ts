/** Phones decode barcodes natively, so there is nothing to prepare. */
export function prepareBarcodeReader(): void {}
