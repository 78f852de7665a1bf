import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

export function useIsScreenReaderEnabled(): boolean {
  const { systemSettings, logger } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    systemSettings
      .isScreenReaderEnabled()
      .then(setIsEnabled, (error: unknown) => logger.logError('isScreenReaderEnabled', error));
  }, [systemSettings, logger]);
  return isEnabled;
}
