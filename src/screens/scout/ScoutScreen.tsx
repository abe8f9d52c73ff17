import { PhoneScanner } from '@/components/scout/PhoneScanner';
import { useCameraAccess } from '@/components/scout/useCameraAccess';
import { useLookup } from '@/components/scout/useLookup';
import { useScoutSubtitle } from '@/components/scout/useScoutSubtitle';
import { WideScanner } from '@/components/scout/WideScanner';
import { useIsWide } from '@/hooks/useIsWide';

export default function ScoutScreen() {
  const lookup = useLookup();
  const camera = useCameraAccess();
  const subtitle = useScoutSubtitle();
  const Scanner = useIsWide() ? WideScanner : PhoneScanner;
  return <Scanner lookup={lookup} camera={camera} subtitle={subtitle} />;
}
