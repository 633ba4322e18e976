import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CameraDenied from '../../components/CameraDenied';
import Card from '../../components/Card';
import FactList from '../../components/FactList';
import Meter from '../../components/Meter';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import FramingPicture from './FramingPicture';
import MarkedPhoto from './MarkedPhoto';

const TIPS = [
  {
    icon: 'layers',
    tone: 'brand',
    title: 'Slice, then open Preview',
    detail: 'Show the total time and the filament in grams.',
  },
  {
    icon: 'scan',
    tone: 'info',
    title: 'Fill the frame with that panel',
    detail: 'Hold steady, straight on and out of the glare.',
  },
];

export const PrivacyLine = () => (
  <Text size="xs" tone="muted" className="text-center">
    Read on this device. The photo is not kept.
  </Text>
);

const ChooseButton = ({ scanner }) => (
  <Button variant="tinted" icon="image" title="Choose a screenshot" onPress={scanner.choose} />
);
const TypeButton = (props) => <Button title="Type the values instead" {...props} />;

const Sources = ({ scanner }) => (
  <>
    <Button icon="camera" title="Take a photo" onPress={scanner.take} />
    <ChooseButton scanner={scanner} />
    <PrivacyLine />
  </>
);

export function FramingStep({ scanner, allowance }) {
  return (
    <Screen title="Scan slicer" right={allowance} footer={<Sources scanner={scanner} />} isReadOnly>
      <FramingPicture />
      <FactList facts={TIPS} />
    </Screen>
  );
}

export function DeniedStep({ scanner, allowance, onType }) {
  return (
    <Screen title="Scan slicer" right={allowance}>
      <CameraDenied text="You can type the time and grams, or use a screenshot.">
        <TypeButton icon="keypad" onPress={onType} />
        <ChooseButton scanner={scanner} />
      </CameraDenied>
    </Screen>
  );
}

export function ReadingStep({ scanner, allowance }) {
  const format = useFormat();
  const footer = (
    <>
      <Button variant="tinted" title="Cancel" onPress={scanner.startOver} />
      <PrivacyLine />
    </>
  );
  return (
    <Screen title="Scan slicer" right={allowance} footer={footer} isReadOnly>
      <MarkedPhoto {...scanner} />
      <Card title="Reading the screen" aside={<Text tone="muted">{format.percent(scanner.progress)}</Text>}>
        <Meter label="Reading the screen" share={scanner.progress} />
      </Card>
    </Screen>
  );
}

export function UnreadableStep({ scanner, allowance, onType }) {
  const words = scanner.isBroken
    ? { title: 'That picture could not be read', text: 'Try another photo or screenshot. No scan was used.' }
    : {
        title: 'No print time or weight found',
        text: 'Show the sliced plate’s totals, sharp and upright. No scan was used.',
      };
  return (
    <Screen title="Scan slicer" right={allowance} footer={<Sources scanner={scanner} />}>
      <Banner
        isNews
        {...words}
        actions={scanner.isBroken ? [] : [{ title: 'Turn it and read again', onPress: scanner.turn }]}
      />
      {!scanner.isBroken && <MarkedPhoto {...scanner} />}
      <TypeButton variant="text" onPress={onType} />
    </Screen>
  );
}
