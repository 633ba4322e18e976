import { FormProvider, useForm, useWatch } from 'react-hook-form';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import StepperField from '../../components/form/StepperField';
import { useAsk } from '../../components/overlay/DialogHost';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Wrap from '../../components/Wrap';
import { listOf } from '../../domain/format';
import { HEAVIEST_LIKELY_GRAMS } from '../../domain/numbers';
import { dividePlate } from '../../domain/pricing';
import { useFormat } from '../../hooks/useFormat';
import MarkedPhoto from './MarkedPhoto';
import ScannedValue, { readingFor } from './ScannedValue';
import { PrivacyLine } from './ScanSteps';

export default function ConfirmStep({ scanner, allowance, onConfirm }) {
  const { time, weight, hint } = scanner.found;
  const format = useFormat();
  const ask = useAsk();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { minutes: time?.value ?? null, grams: weight?.value ?? null, items: 1 },
  });
  const { minutes, grams, items } = useWatch({ control: form.control });

  const writeGrams = (value) => format.grams(value, 3);
  const each = dividePlate(
    { minutes: minutes > 0 ? minutes : null, grams: grams > 0 ? grams : null, colors: weight?.colors },
    items,
  );
  const eachText = listOf(
    [each.grams && writeGrams(each.grams), each.minutes && format.duration(each.minutes)].filter(Boolean),
  );
  const marks = [readingFor(time, minutes)?.box, readingFor(weight, grams)?.box].filter(Boolean);
  const isAsRead = weight?.value === grams;

  const confirm = form.handleSubmit(async () => {
    const question = {
      title: `Is ${writeGrams(grams)} right?`,
      text: 'That is more than ten full spools on one plate. A decimal mark may have been misread.',
      choices: [{ title: 'Yes, use it' }],
      cancel: 'Let me fix it',
    };
    if (grams <= HEAVIEST_LIKELY_GRAMS || (await ask(question))) onConfirm(each);
  });

  const footer = (
    <>
      <Wrap>
        <Button variant="tinted" icon="camera" title="Retake" onPress={scanner.startOver} className="grow" />
        <Button title="Use these values" onPress={confirm} className="grow-[4]" />
      </Wrap>
      <PrivacyLine />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title="Check the scan" right={allowance} footer={footer}>
        <MarkedPhoto {...scanner} marks={marks} />
        {hint && <Banner isNews tone="info" text={hint} />}
        <Card>
          <ScannedValue
            name="minutes"
            title="Print time"
            icon="time"
            tone="info"
            found={time}
            write={format.duration}
            required={() => form.getValues('grams') === null}
          />
          <Divider />
          <ScannedValue name="grams" title="Filament" icon="scale" tone="brand" found={weight} write={writeGrams}>
            {isAsRead && (weight.colors.length > 1 || weight.withPurge) && (
              <Text size="xs" tone="muted">
                {[
                  weight.colors.length > 1 &&
                    `${weight.colors.length} colors: ${weight.colors.map(writeGrams).join(' + ')}`,
                  weight.withPurge && 'With support and purge',
                ]
                  .filter(Boolean)
                  .join('. ')}
              </Text>
            )}
          </ScannedValue>
        </Card>
        <Card>
          <StepperField name="items" label="Items on this plate" detail={eachText && `${eachText} each`} />
        </Card>
      </Screen>
    </FormProvider>
  );
}
