import { createContext, use, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../Button';
import Text from '../Text';
import Overlay from './Overlay';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  text: 'What you entered has not been saved.',
  choices: [{ title: 'Discard', variant: 'danger' }],
  cancel: 'Keep editing',
};

const AskContext = createContext(null);

/**
 * `ask({ title, text, choices: [{ title, variant?, value? }], cancel? })` resolves to the value chosen, which is true
 * unless given, or to null.
 */
export const useAsk = () => use(AskContext);

function Dialog({ title, text, choices, cancel = 'Cancel', onAnswer }) {
  return (
    <Overlay label={title} onClose={() => onAnswer(null)}>
      <View className="flex-1 items-center justify-center bg-scrim/50 px-6 py-12">
        <View className="max-h-full w-full max-w-[400px] rounded-xl bg-card">
          <ScrollView contentContainerClassName="gap-2 p-6 pb-4">
            <Text heading={2} size="lg" weight="bold">
              {title}
            </Text>
            <Text tone="muted" className="mb-3">
              {text}
            </Text>
            {choices.map(({ value = true, ...choice }) => (
              <Button key={choice.title} {...choice} onPress={() => onAnswer(value)} />
            ))}
            <Button variant="text" title={cancel} onPress={() => onAnswer(null)} />
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

export default function DialogHost({ children }) {
  const [asking, setAsking] = useState(null);
  const ask = useCallback((question) => new Promise((resolve) => setAsking({ question, resolve })), []);

  function answer(value) {
    setAsking(null);
    asking.resolve(value);
  }

  return (
    <AskContext value={ask}>
      {children}
      {asking && <Dialog {...asking.question} onAnswer={answer} />}
    </AskContext>
  );
}
