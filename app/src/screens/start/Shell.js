import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ErrorBoundary from '../../components/ErrorBoundary';
import DialogHost from '../../components/overlay/DialogHost';
import NoticeHost, { Notices } from '../../components/overlay/NoticeHost';
import { UnderOverlays } from '../../components/overlay/Overlay';
import Theme, { useTheme } from '../../components/Theme';

function Column({ children }) {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-mutedTint" style={{ paddingLeft: left, paddingRight: right }}>
      <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />
      <View className="w-full max-w-column flex-1 self-center bg-card" style={{ paddingBottom: bottom }}>
        <View className="flex-1">
          {children}
          <Notices />
        </View>
      </View>
    </View>
  );
}

/** What every screen stands in: the theme, one centered column clear of the home bar, dialogs and notices. */
export default function Shell({ appearance, children }) {
  return (
    <Theme appearance={appearance}>
      <DialogHost>
        <NoticeHost>
          <UnderOverlays>
            <Column>
              <ErrorBoundary isRoot>{children}</ErrorBoundary>
            </Column>
          </UnderOverlays>
        </NoticeHost>
      </DialogHost>
    </Theme>
  );
}
