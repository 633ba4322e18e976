import { useState } from 'react';
import { Pressable, StyleSheet, Text as PlainText, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Button from '../../app/src/components/Button';
import Sheet from '../../app/src/components/overlay/Sheet';
import Text from '../../app/src/components/Text';
import Theme from '../../app/src/components/Theme';
import Wrap from '../../app/src/components/Wrap';
import { PALETTES } from '../../app/src/constants/theme';

export default function DevMenu({ groups }) {
  const [isOpen, setIsOpen] = useState(false);

  function run(action) {
    setIsOpen(false);
    action();
  }

  return (
    <View role="complementary" style={styles.edge}>
      <Pressable role="button" aria-label="Dev menu" hitSlop={12} onPress={() => setIsOpen(true)} style={styles.tab}>
        <PlainText style={styles.label}>Dev</PlainText>
      </Pressable>
      {isOpen && (
        <SafeAreaProvider>
          <Theme>
            <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
              {Object.entries(groups).map(([heading, actions]) => (
                <View key={heading} className="gap-1">
                  <Text weight="semibold">{heading}</Text>
                  <Wrap>
                    {Object.entries(actions).map(([title, action]) => (
                      <Button key={title} variant="small" title={title} onPress={() => run(action)} />
                    ))}
                  </Wrap>
                </View>
              ))}
            </Sheet>
          </Theme>
        </SafeAreaProvider>
      )}
    </View>
  );
}

// The tab is as narrow as the page's gutter, so it covers nothing of the app.
const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, top: '45%' },
  tab: {
    width: 15,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: PALETTES.light.muted,
  },
  label: {
    width: 48,
    textAlign: 'center',
    fontSize: 10,
    color: PALETTES.light.card,
    pointerEvents: 'none',
    transform: [{ rotate: '90deg' }],
  },
});
