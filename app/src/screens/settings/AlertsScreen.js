import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import SwitchRow from '../../components/form/SwitchRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { ALERT_KINDS } from '../../constants/alertKinds';
import { useServices } from '../../services/ServicesContext';
import { refreshAlerts } from '../../store/actions/alerts';
import { settingsChanged } from '../../store/slices/settings';

export default function AlertsScreen() {
  const dispatch = useDispatch();
  const { notifier, openSystemSettings } = useServices();
  const switches = useSelector((state) => state.settings.alerts);
  const isOff = useSelector((state) => state.alerts.hasAsked && !state.session.notificationsAllowed);

  useEffect(() => {
    dispatch(refreshAlerts({ ask: 'now' }));
  }, [dispatch]);

  return (
    <Screen title="Alerts">
      {isOff && (
        <Banner
          title="Notifications off"
          text="Allow them for Layertally to get these alerts."
          actions={[{ title: 'Open system settings', onPress: openSystemSettings }]}
        />
      )}
      <RowGroup>
        {Object.entries(ALERT_KINDS).map(([kind, { label, detail }]) => (
          <SwitchRow
            key={kind}
            label={label}
            detail={isOff ? 'Notifications off' : detail}
            value={switches[kind] && !isOff}
            disabled={isOff}
            onChange={(isOn) => dispatch(settingsChanged({ alerts: { ...switches, [kind]: isOn } }))}
          />
        ))}
      </RowGroup>
      <Text tone="muted" className="px-1">
        {notifier
          ? 'Your phone decides when Layertally may check your shop overnight. If it did not, the summary asks you to open the app.'
          : 'In a browser, alerts appear under the bell on Home.'}
      </Text>
    </Screen>
  );
}
