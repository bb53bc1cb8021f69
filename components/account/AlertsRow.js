import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useProfile, useUid } from '../../hooks/data/useUser.js';
import { turnAlertsOff, turnAlertsOn } from '../../stores/alerts/alertSetting.js';
import SwitchRow from '../ui/SwitchRow.js';

export default function AlertsRow() {
  const { pushGateway } = useAdapters();
  const uid = useUid();
  return (
    <SwitchRow
      icon="notifications"
      title="Running-low alerts"
      detail={`For your saved neighborhoods${pushGateway ? '' : ', only while Porchglow is open'}`}
      isOn={Boolean(useProfile().alertsOn)}
      onChange={(isOn) => (isOn ? turnAlertsOn : turnAlertsOff)(uid, pushGateway)}
    />
  );
}
