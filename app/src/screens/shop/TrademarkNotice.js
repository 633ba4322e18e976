import Text from '../../components/Text';

// Etsy's API terms require these exact words.
const NOTICE =
  "The term 'Etsy' is a trademark of Etsy, Inc. This application uses the Etsy API but is not endorsed or certified by Etsy, Inc.";

export default function TrademarkNotice() {
  return (
    <Text size="xs" tone="muted" className="px-2 text-center">
      {NOTICE}
    </Text>
  );
}
