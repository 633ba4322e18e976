import { Modal } from 'react-native';
import { ThemeScope } from '../Theme';

/** Covers the app. The system keeps focus and screen readers inside it, and closes it on Back or Escape. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
