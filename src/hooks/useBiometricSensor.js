import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';

/** Describes the phone's biometric sensor. `isAvailable` is false without an enrolled one. */
export function useBiometricSensor() {
  const { t } = useTranslation();
  const { biometrics, crashReporter } = useServices();
  const [sensorType, setSensorType] = useState(null);

  useEffect(() => {
    biometrics.getSensorType().then(setSensorType, crashReporter.captureError);
  }, [biometrics, crashReporter]);

  return {
    isAvailable: sensorType !== null,
    sensorName: t(`auth.biometrics.sensor.${sensorType ?? 'biometrics'}`),
    sensorIcon: sensorType === 'faceId' ? ScanFace : FingerprintPattern,
  };
}
