import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { useNotify } from '../../components/overlay/NoticeHost';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { allows, isPro, PRO_FEATURES } from '../../domain/plan';
import { OFFER_IDS } from '../../services/purchaseService';
import { useServices } from '../../services/ServicesContext';
import { buy } from '../../store/actions/purchases';
import { selectEntitlement } from '../../store/selectors/basics';
import Offers, { offerWords } from './Offers';
import { ownedText, useRestorePurchases } from './useRestorePurchases';

const EVERYTHING = {
  icon: 'sparkles',
  name: 'Know every number in your shop',
  benefit: 'Every order, every month and every print hour, with no limits.',
};

/** The store's offers that the seller does not own yet: undefined while loading, and null if it cannot be reached. */
function useOffers(entitlement) {
  const { purchases } = useServices();
  const [offers, setOffers] = useState();
  useEffect(() => {
    if (offers === undefined) purchases.getProducts().then(setOffers, () => setOffers(null));
  }, [offers, purchases]);

  const isOwned = {
    [OFFER_IDS.yearly]: isPro(entitlement),
    [OFFER_IDS.lifetime]: entitlement.pro === 'lifetime',
    [OFFER_IDS.scans]: allows(entitlement, 'unlimitedScans'),
  };
  return [offers && offers.filter(({ id }) => isOwned[id] === false), () => setOffers(undefined)];
}

/** Leads with the `feature` that the seller wanted, and calls `onUnlocked` once they have it. */
export default function Paywall({ feature, onUnlocked }) {
  const { dispatch, getState } = useStore();
  const entitlement = useSelector(selectEntitlement);
  const notify = useNotify();
  const restorePurchases = useRestorePurchases();
  const [offers, reload] = useOffers(entitlement);
  const [chosenId, setChosenId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const lead = PRO_FEATURES[feature]?.benefit ? PRO_FEATURES[feature] : EVERYTHING;
  const chosen = offers?.find(({ id }) => id === chosenId) ?? offers?.[0];

  const returnIfUnlocked = (owned) => owned && ownedText(owned) && allows(owned, feature) && onUnlocked?.();

  async function purchase() {
    setOutcome('pending');
    const result = await dispatch(buy(chosen.id));
    setOutcome(result);
    if (result !== 'success') return;
    notify(`Thank you. ${ownedText(getState().entitlement)}.`);
    returnIfUnlocked(getState().entitlement);
  }

  const footer = chosen && (
    <>
      {outcome === 'failed' && (
        <Banner
          isNews
          tone="loss"
          title="The purchase did not go through"
          text="Nothing was unlocked."
          actions={[{ title: 'Try again', onPress: purchase }]}
        />
      )}
      <Button title={offerWords(chosen).action} busy={outcome === 'pending'} onPress={purchase} />
    </>
  );

  return (
    <Screen
      title="Layertally Pro"
      right={
        <Button
          variant="text"
          title="Restore"
          about="purchases"
          onPress={() => restorePurchases().then(returnIfUnlocked)}
        />
      }
      footer={footer}
      isReadOnly={!chosen}
    >
      <View className="items-center gap-2 pb-1">
        <IconTile icon={lead.icon} shape="large" />
        <Text heading={2} size="lg" weight="bold" className="text-center">
          {lead.name}
        </Text>
        <Text tone="muted" className="text-center">
          {lead.benefit}
        </Text>
      </View>
      {offers === undefined && <Banner tone="info" icon="hourglass" title="Asking the store for prices" />}
      {offers === null && (
        <Banner
          isNews
          title="The store is unavailable"
          text="Nothing can be bought right now. All that you have keeps working."
          actions={[{ title: 'Try again', onPress: reload }]}
        />
      )}
      {isPro(entitlement) && <Banner tone="gain" title="You have Pro" />}
      {chosen && (
        <>
          <Offers offers={offers} chosen={chosen} onChoose={setChosenId} />
          <Text size="xs" tone="muted" className="text-center">
            {offerWords(chosen).terms}
          </Text>
        </>
      )}
      <Card title="Everything in Pro">
        {Object.values(PRO_FEATURES).map(({ name }) => (
          <View key={name} className="flex-row items-center gap-2">
            <Icon name="checkmark-circle" tone="gain" />
            <Text className="flex-1">{name}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
