import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import Hub from '../../components/Hub';
import { useAsk } from '../../components/overlay/DialogHost';
import Screen from '../../components/Screen';
import { dayOf } from '../../domain/dates';
import { PLAN_NAMES } from '../../domain/plan';
import { useFormat } from '../../hooks/useFormat';
import { useTask } from '../../hooks/useTask';
import { deleteAllData } from '../../store/actions/data';
import { selectEntitlement, selectSettings, selectShop } from '../../store/selectors/basics';
import { selectShopFees } from '../../store/selectors/pricing';
import { settingsChanged } from '../../store/slices/settings';
import FeesSheet from '../pricing/FeesSheet';
import { feesText } from '../pricing/feeWords';
import MachineRateSheet from './MachineRateSheet';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const DELETE_QUESTION = {
  title: 'Delete all data?',
  text: 'Every sale, product and count on this device is removed, and your shop is disconnected. Only a backup can bring them back. Your purchases stay.',
  choices: [{ title: 'Delete everything', variant: 'danger' }],
};

export default function SettingsScreen() {
  const dispatch = useDispatch();
  const format = useFormat();
  const ask = useAsk();
  const { appearance, lastBackupAt } = useSelector(selectSettings);
  const shop = useSelector(selectShop);
  const { pro } = useSelector(selectEntitlement);
  const fees = useSelector(selectShopFees);
  const machineRate = useSelector((state) => state.catalog.machineRate);
  const printers = useSelector((state) => state.printers.filter(({ retiredOn }) => !retiredOn).length);
  const [{ OpenSheet }, setOpen] = useState({});
  const { run, running, failure } = useTask();

  const business = [
    {
      route: 'ShopSettings',
      icon: 'storefront',
      tone: 'info',
      title: 'Shop',
      detail: { connected: shop.name, expired: 'Needs reconnecting', disconnected: 'Not connected' }[shop.state],
    },
    {
      route: 'Printers',
      icon: 'hardware-chip',
      tone: 'brand',
      title: 'Printers',
      detail: printers > 0 ? `${format.number(printers)} running` : 'None yet',
    },
    {
      icon: 'pricetags',
      tone: 'warn',
      title: 'Fees for pricing',
      detail: feesText(fees, format),
      onPress: () => setOpen({ OpenSheet: FeesSheet }),
    },
    {
      icon: 'flash',
      tone: 'gain',
      title: 'Machine rate',
      detail: machineRate > 0 ? `${format.money(machineRate)} per print hour` : 'Not set',
      onPress: () => setOpen({ OpenSheet: MachineRateSheet }),
    },
  ];
  const device = [
    { route: 'AlertSettings', icon: 'notifications', tone: 'warn', title: 'Alerts', detail: 'Summaries and low stock' },
    {
      route: 'RegionSettings',
      icon: 'globe',
      tone: 'info',
      title: 'Numbers and currency',
      detail: `${format.money(123456)} · ${format.currency}`,
    },
    {
      route: 'Backup',
      icon: 'archive',
      tone: 'gain',
      title: 'Backup and export',
      detail: lastBackupAt ? `Last backup ${format.day(dayOf(lastBackupAt))}` : 'No backup yet',
    },
    { route: 'Purchases', icon: 'sparkles', tone: 'brand', title: 'Purchases', detail: PLAN_NAMES[pro] },
    { route: 'About', icon: 'information-circle', tone: 'muted', title: 'About' },
  ];

  return (
    <Screen title="Settings">
      <Hub entries={business} />
      <Hub entries={device} />
      <Card title="Appearance">
        <Chips
          fill
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(value) => dispatch(settingsChanged({ appearance: value }))}
        />
      </Card>
      {failure && <Banner isNews tone="loss" title="Your data could not be deleted" text="Try again." />}
      <Button
        variant="danger"
        icon="trash-outline"
        title="Delete all data"
        busy={Boolean(running)}
        onPress={async () => (await ask(DELETE_QUESTION)) && run('delete', () => dispatch(deleteAllData()))}
      />
      {OpenSheet && <OpenSheet onClose={() => setOpen({})} />}
    </Screen>
  );
}
