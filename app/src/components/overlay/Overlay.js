import { Modal } from 'react-native';
import { ThemeScope } from '../Theme';

/** A browser puts overlays at the end of the page by itself. */
export const UnderOverlays = ({ children }) => children;

/** Covers the app, keeps focus and screen readers inside, and closes on Escape. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
