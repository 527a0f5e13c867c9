import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { loadPendingPickerTarget } from '../../services/photos.service';
import { CHECK_DRAFT_KEY, INCIDENT_DRAFT_KEY } from '../../services/reports.service';

const ROUTE_BY_TARGET = { [CHECK_DRAFT_KEY]: 'CheckForm', [INCIDENT_DRAFT_KEY]: 'IncidentForm' };

/** At launch, reopens the form whose camera was open when Android destroyed the app. */
export function InterruptedFormOpener() {
  const account = useAccount();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  useEffect(() => {
    loadPendingPickerTarget(account).then((target) => {
      if (ROUTE_BY_TARGET[target]) navigation.navigate(ROUTE_BY_TARGET[target]);
    }, showError);
  }, [account, navigation, showError]);
  return null;
}
