import { prepareZXingModule } from 'barcode-detector';

/** Loads the decoder's WebAssembly from the app's own origin instead of the library's CDN. */
export function prepareBarcodeReader(): void {
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/${fileName}` } });
}
