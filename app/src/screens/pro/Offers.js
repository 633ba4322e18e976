import { View } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { OFFER_IDS } from '../../services/purchaseService';

const yearlyWords = ({ price, trialDays }) => ({
  title: 'Pro, yearly',
  detail: trialDays ? `${trialDays}-day free trial` : 'Renews each year',
  note: 'a year',
  action: trialDays ? `Start ${trialDays}-day free trial` : `Subscribe for ${price} a year`,
  terms: `${trialDays ? `Free for ${trialDays} days, then ` : ''}${price} a year. It renews by itself unless you cancel in your store account at least a day before.`,
});

const WORDS = {
  [OFFER_IDS.yearly]: yearlyWords,
  [OFFER_IDS.lifetime]: ({ price }) => ({
    title: 'Pro, lifetime',
    detail: 'With all future Pro features',
    note: 'once',
    action: `Buy lifetime Pro for ${price}`,
    terms: 'One payment. Nothing renews.',
  }),
  [OFFER_IDS.scans]: ({ price }) => ({
    title: 'Unlimited scans',
    detail: 'Without the rest of Pro',
    note: 'once',
    action: `Buy unlimited scans for ${price}`,
    terms: 'One payment. Nothing renews.',
  }),
};

export const offerWords = (offer) => WORDS[offer.id](offer);

export default function Offers({ offers, chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-2">
      {offers.map((offer) => {
        const { title, detail, note } = offerWords(offer);
        const isChosen = offer === chosen;
        const mark = (
          <Icon
            name={isChosen ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            tone={isChosen ? 'brand' : 'outline'}
          />
        );
        return (
          <View
            key={offer.id}
            className={`rounded-lg border-2 bg-card px-3 ${isChosen ? 'border-brand' : 'border-rule'}`}
          >
            <Row
              role="radio"
              aria-checked={isChosen}
              left={mark}
              title={title}
              detail={detail}
              value={offer.price}
              note={note}
              onPress={() => onChoose(offer.id)}
            />
          </View>
        );
      })}
    </View>
  );
}
