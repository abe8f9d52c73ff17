import { useIsFocused } from '@react-navigation/native';
import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/components/common/haptics';
import type { ScanCodeApiArg, Symbology } from '@/lib/api/generated';
import { prepareBarcodeReader } from '@/lib/scout/barcodeReader';
import { createScanFilter } from '@/lib/scout/scanFilter';

const SYMBOLOGIES: Symbology[] = ['upc_a', 'upc_e', 'ean8', 'ean13'];
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: SYMBOLOGIES };

prepareBarcodeReader();

type Props = {
  isTorchOn?: boolean;
  /** The preview continues. A new barcode that is still in view is reported after the pause. */
  isPaused: boolean;
  onScan: (request: ScanCodeApiArg) => void;
  onFailure: () => void;
};

/** Fills its parent with the camera while the screen is focused, and reports each barcode once. */
export function BarcodeCamera({ isTorchOn = false, isPaused, onScan, onFailure }: Props) {
  const isFocused = useIsFocused();
  const [isNewScan] = useState(createScanFilter);
  // On the web, CameraView keeps calling the handler of its first render.
  const latestProps = useRef({ isPaused, onScan });
  useEffect(() => {
    latestProps.current = { isPaused, onScan };
  });

  function handleFrame({ data: code, type }: BarcodeScanningResult) {
    // Some releases of the native scanner report a frame without `data`.
    if (!code || !isNewScan(code, Date.now(), latestProps.current.isPaused)) return;
    playSelectionHaptic();
    latestProps.current.onScan({ code, symbology: SYMBOLOGIES.find((entry) => entry === type) });
  }

  if (!isFocused) return null;
  return (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleFrame}
      onMountError={onFailure}
    />
  );
}
