import { useDeferredValue } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useTask } from '../../hooks/useTask';
import { useWidth } from '../../hooks/useWidth';
import { useServices } from '../../services/ServicesContext';
import { MOST_ADDED, usePrinterCheck } from '../printers/usePrinterCheck';
import VerdictCard from '../printers/VerdictCard';
import { NewPrinterButton } from '../printers/WhatIfCard';
import { LONGEST_OWN_LINE, noteHtml, PAGE, paperFor } from './noteHtml';
import PagePreview from './PagePreview';

const PAGE_SHAPE = { aspectRatio: PAGE.width / PAGE.height };

export default function PrinterNoteScreen({ route }) {
  const { files } = useServices();
  const format = useFormat();
  const shopName = useSelector((state) => state.shop.name);
  const country = useSelector((state) => state.session.region.country);
  const count = parseInt(route.params?.count, 10);
  const result = usePrinterCheck(count > 0 ? Math.min(count, MOST_ADDED) : undefined);
  const form = useForm({ mode: 'onChange', defaultValues: { ownLine: '' } });
  const ownLine = useDeferredValue(useWatch({ control: form.control, name: 'ownLine' }));
  const [width, onLayout] = useWidth();
  const { run, running, failure } = useTask();
  const { check, verdict } = result;

  if (!verdict.isAnswer) {
    return (
      <Screen title="Printer note">
        <VerdictCard {...result} />
      </Screen>
    );
  }

  const share = form.handleSubmit((values) =>
    run('share', () =>
      files.sharePdf({
        name: `Printer note ${check.today}.pdf`,
        html: noteHtml(check, { shopName, ...values }, format),
        paper: paperFor(country),
      }),
    ),
  );

  return (
    <Screen
      title="Printer note"
      footer={<Button icon="share-outline" title={files.pdfAction} busy={Boolean(running)} onPress={share} />}
    >
      {failure && (
        <Banner
          isNews
          tone="loss"
          title="The note could not be shared"
          text="Check that the device has free space, and try again."
        />
      )}
      <Card>
        <FormProvider {...form}>
          <TextField
            name="ownLine"
            label="A line in your own words"
            hint="Optional. It goes under the first paragraph."
            longest={LONGEST_OWN_LINE}
          />
        </FormProvider>
        {check.plan.price === null && check.hoursOver > 0 && <NewPrinterButton plan={check.plan} />}
      </Card>
      <View onLayout={onLayout} className="overflow-hidden rounded-md border border-rule bg-onHero" style={PAGE_SHAPE}>
        <PagePreview html={noteHtml(check, { shopName, ownLine }, format)} width={width} />
      </View>
    </Screen>
  );
}
