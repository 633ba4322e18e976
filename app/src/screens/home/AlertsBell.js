import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Sheet from '../../components/overlay/Sheet';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { ALERT_KINDS } from '../../constants/alertKinds';
import { useFormat } from '../../hooks/useFormat';
import { inboxRead } from '../../store/slices/alerts';

/** Where a browser's alerts appear. */
export default function AlertsBell() {
  const dispatch = useDispatch();
  const linkTo = useLinkTo();
  const format = useFormat();
  const inbox = useSelector((state) => state.alerts.inbox);
  const [isOpen, setIsOpen] = useState(false);
  if (inbox.length === 0) return null;

  const unread = inbox.filter(({ isNew }) => isNew).length;

  function close() {
    setIsOpen(false);
    dispatch(inboxRead());
  }

  function open({ link }) {
    close();
    linkTo(`/${link}`);
  }

  return (
    <View className="-ml-2 -mr-3">
      <IconButton
        icon={unread ? 'notifications' : 'notifications-outline'}
        size={22}
        label={['Alerts', unread && `${unread} new`]}
        onPress={() => setIsOpen(true)}
      >
        {unread > 0 && <View className="absolute right-3 top-2.5 h-3 w-3 rounded-full border-2 border-card bg-brand" />}
      </IconButton>
      {isOpen && (
        <Sheet title="Alerts" onClose={close}>
          <View>
            {inbox.map((alert) => (
              <Row
                key={alert.id}
                left={<IconTile {...ALERT_KINDS[alert.kind]} />}
                title={alert.title}
                detail={alert.body}
                spoken={format.moment(alert.at)}
                onPress={() => open(alert)}
              >
                <Text size="xs" tone="muted">
                  {format.moment(alert.at)}
                </Text>
              </Row>
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
