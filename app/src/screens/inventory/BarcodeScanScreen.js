import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CameraDenied from '../../components/CameraDenied';
import Columns from '../../components/Columns';
import FactList from '../../components/FactList';
import ItemPicture from '../../components/ItemPicture';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Viewfinder from '../../components/Viewfinder';
import { spoolName } from '../../domain/costing';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../services/ServicesContext';
import { selectStock } from '../../store/selectors/stock';
import { TypeCodeSheet, UnknownCodeSheet } from './CodeSheets';
import { countOf } from './itemWords';
import { useBarcodeIntake } from './useBarcodeIntake';

const TIPS = [
  { icon: 'cube', tone: 'brand', title: 'Scan the whole box', detail: 'Each spool is added as you show it.' },
  { icon: 'add-circle', tone: 'info', title: 'A new code asks once', detail: 'After that, Layertally knows it.' },
];

function LiveCamera({ onCode }) {
  const { loadBarcodeCamera } = useServices();
  const [{ default: Camera, isUnavailable }, setCamera] = useState({});
  const giveUp = () => setCamera({ isUnavailable: true });

  useEffect(() => {
    if (!isUnavailable) loadBarcodeCamera().then(setCamera, () => setCamera({ isUnavailable: true }));
  }, [loadBarcodeCamera, isUnavailable]);

  if (isUnavailable)
    return (
      <CameraDenied text="You can type the code that is printed under the bars.">
        <Button variant="tinted" title="Try the camera again" onPress={() => setCamera({})} />
      </CameraDenied>
    );
  return (
    <View className="min-h-72 items-center justify-center gap-4 overflow-hidden rounded-lg bg-lens p-4">
      {Camera && <Camera onCode={onCode} onUnavailable={giveUp} />}
      <View className="mt-4 h-40 w-4/5">
        <Viewfinder />
      </View>
      <View className="rounded-md bg-scrim/70 px-3 py-1.5">
        <Text tone="onHero" className="text-center">
          Show one barcode at a time
        </Text>
      </View>
    </View>
  );
}

function LatestSpool({ spoolType }) {
  const row = useSelector((state) => selectStock(state).get(spoolType.id));
  const format = useFormat();
  return (
    <Banner isNews tone="gain" title={`${spoolName(spoolType)}: ${format.count(countOf(row), 'spool')} on hand`} />
  );
}

export default function BarcodeScanScreen({ navigation }) {
  const intake = useBarcodeIntake();
  const format = useFormat();
  const [isTyping, setIsTyping] = useState(false);
  const { added } = intake;

  const footer = (
    <Columns>
      <Button variant="tinted" icon="keypad" title="Type the code" onPress={() => setIsTyping(true)} className="grow" />
      <Button title="Done" onPress={() => navigation.goBack()} className="grow" />
    </Columns>
  );
  return (
    <Screen title="Scan barcode" footer={footer} isReadOnly={added.length === 0}>
      <LiveCamera onCode={intake.sight} />
      {added.length === 0 && <FactList facts={TIPS} />}
      {added.length > 0 && (
        <>
          <LatestSpool spoolType={added[0].spoolType} />
          <RowGroup>
            {added.map((scan) => (
              <Row
                key={scan.id}
                left={<ItemPicture id={scan.spoolType.id} />}
                title={spoolName(scan.spoolType)}
                detail={`Added at ${format.time(scan.movement.at)}`}
                right={
                  <Button
                    variant="text"
                    title="Undo"
                    about={spoolName(scan.spoolType)}
                    onPress={() => intake.undo(scan)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {isTyping && <TypeCodeSheet onEnter={intake.enter} onClose={() => setIsTyping(false)} />}
      {!isTyping && intake.unknownCode && <UnknownCodeSheet intake={intake} />}
    </Screen>
  );
}
